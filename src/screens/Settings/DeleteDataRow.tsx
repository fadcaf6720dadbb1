import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {MenuRow} from '../../components/MenuRow';
import {useServices} from '../../contexts/ServicesContext';
import {runtimeOf} from '../../services/runtime';

export function DeleteDataRow(): ReactElement {
  const {t} = useTranslation();
  const {device} = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteAllData(): void {
    setIsConfirming(false);
    runtimeOf(device).erase();
  }

  return (
    <>
      <MenuRow
        danger
        icon="delete"
        title={t('settings.deleteData.label')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.deleteData.title')}
          text={t('settings.deleteData.text')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteAllData}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
