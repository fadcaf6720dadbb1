import {i18n} from '../../locales';
import type {Origin} from '../../types/location';

export function formatOrigin({source, placeName}: Origin): string {
  return source === 'saved'
    ? (placeName ?? '')
    : i18n.t(`location.origin.${source}`);
}
