import {i18n} from '../../locales';

/** Formats `distanceM` with a precision that falls as it grows: 350 m, 1.4 km, 4,794 km. */
export function formatDistance(distanceM: number): string {
  const meters = Math.max(10, Math.round(distanceM / 10) * 10);
  if (meters < 1000) {
    return i18n.t('location.meters', {distance: meters});
  }
  return i18n.t('location.kilometers', {
    distance:
      distanceM < 100_000
        ? Math.round(distanceM / 100) / 10
        : Math.round(distanceM / 1000).toLocaleString(i18n.language),
  });
}
