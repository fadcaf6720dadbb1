import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../contexts/ServicesContext';
import {useSetting} from '../hooks/useSetting';
import {APPEARANCES} from '../types/settings';
import {Choice} from './Choice';

/** Reads and updates the `appearance` setting. */
export function AppearanceChoice(): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const appearance = useSetting('appearance');
  return (
    <Choice
      label={t('settings.appearance.label')}
      options={APPEARANCES.map(value => ({
        value,
        label: t(`settings.appearance.${value}`),
      }))}
      value={appearance}
      onChange={value => settings.update({appearance: value})}
    />
  );
}
