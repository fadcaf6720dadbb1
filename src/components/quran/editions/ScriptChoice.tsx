import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../../contexts/ServicesContext';
import {getEdition, SCRIPT_IDS} from '../../../domain/quran/editions/registry';
import {useSetting} from '../../../hooks/useSetting';
import {Choice} from '../../Choice';

export function ScriptChoice(): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  return (
    <Choice
      label={t('quran.editions.script')}
      options={SCRIPT_IDS.map(id => ({value: id, label: getEdition(id).name}))}
      value={useSetting('script')}
      onChange={script => settings.update({script})}
    />
  );
}
