import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {i18n} from '../../locales';
import type {Origin} from '../../types/location';
import {Banner} from '../Banner';
import {formatOrigin} from './formatOrigin';

interface Props {
  origin: Origin;
  onRequestFix(): void;
}

function formatAge(ageMs: number): string {
  const minutes = Math.round(ageMs / 60_000);
  return minutes < 60
    ? i18n.t('location.origin.minutesAgo', {count: minutes})
    : i18n.t('location.origin.hoursAgo', {count: Math.round(minutes / 60)});
}

/** Says why `origin` is not the device's current location, and offers to find that. */
export function OriginBanner({origin, onRequestFix}: Props): ReactElement {
  const {t} = useTranslation();
  const {device} = useServices();
  const {source, fixAgeMs, isLocating, error} = origin;
  const sentences = [
    isLocating && t('location.origin.locating'),
    error && t(`location.origin.errors.${error}`),
    source === 'saved'
      ? t('location.origin.fromSaved', {name: formatOrigin(origin)})
      : t('location.origin.fromLastKnown', {age: formatAge(fixAgeMs)}),
  ];
  const requestFix = {
    label: t('location.origin.usePosition'),
    onPress: onRequestFix,
  };
  const openSettings = {
    label: t('location.openSettings'),
    onPress: () => device.openSettings(),
  };
  return (
    <Banner
      testID="origin-banner"
      tone={error ? 'warning' : 'soft'}
      icon="information-outline"
      text={sentences.filter(Boolean).join(' ')}
      actions={error === 'denied' ? [openSettings, requestFix] : [requestFix]}
    />
  );
}
