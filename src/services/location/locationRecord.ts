import type {StoredRecord} from '../../types/store';
import type {Core} from '../core';
import type {RecordDefinition} from '../storage/records';

/** Opens a record that is valid only with the saved location, so a restore replaces it only where it replaces that too. */
export function openLocationRecord<Value extends object>(
  {settings, storage}: Core,
  definition: Omit<RecordDefinition<Value>, 'merge'>,
): StoredRecord<Value> {
  return storage.openRecord({
    ...definition,
    merge(current, restored) {
      const {onboarded, lat, lng} = settings.get();
      return onboarded && lat !== null && lng !== null ? current : restored;
    },
  });
}
