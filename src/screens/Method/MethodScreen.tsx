import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BelowFold} from '../../components/BelowFold';
import {MethodPicker} from '../../components/method/MethodPicker';
import {Screen} from '../../components/Screen';
import {useServices} from '../../contexts/ServicesContext';
import {useSetting} from '../../hooks/useSetting';
import {useTimesConfig} from '../../hooks/useTimesConfig';
import {MosqueMatch} from './MosqueMatch';

export function MethodScreen(): ReactElement {
  const {t} = useTranslation();
  const {methodSelection} = useServices();
  const config = useTimesConfig();
  const country = useSetting('placeCountry');
  return (
    <Screen title={t('times.method.title')}>
      {config && (
        <MethodPicker
          config={config}
          country={country}
          note={t('times.mosque.pointer')}
          onSelect={methodSelection.selectMethod}
        />
      )}
      <BelowFold>{config && <MosqueMatch config={config} />}</BelowFold>
    </Screen>
  );
}
