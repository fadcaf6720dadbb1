import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {useOrigin} from '../../hooks/useOrigin';
import {useSetting} from '../../hooks/useSetting';
import {MosqueFinder} from './MosqueFinder';
import {PrivacyNotice} from './PrivacyNotice';

export function MosquesScreen(): ReactElement {
  const {t} = useTranslation();
  const {lat, lng} = useOrigin();
  const locationSource = useSetting('locationSource');
  return (
    <Screen title={t('qibla.mosques.title')}>
      {/* `key` resets the search when the saved location changes. */}
      <MosqueFinder key={`${locationSource}:${lat},${lng}`} />
      <PrivacyNotice />
    </Screen>
  );
}
