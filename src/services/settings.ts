import {getInitialReaderSettings} from '../domain/quran/initialSettings';
import type {Device} from '../types/device';
import {locationSettingsSchema} from '../types/locationSettings';
import {settingsSchema, type Settings} from '../types/settings';
import type {RecordDefinition, RecordFields} from './storage/records';

/** Format 1 showed the verse view whenever the translation was on, whatever `readerView` held. */
function migrateToFormat2(fields: RecordFields): RecordFields {
  return fields.showTranslation === false
    ? fields
    : {...fields, readerView: 'verses'};
}

/** A backup may come from before a journey, so it never moves the prayer times of a phone that is set up. */
function mergeSettings(current: Settings, restored: Settings): Settings {
  if (!current.onboarded || current.lat === null || current.lng === null) {
    return restored;
  }
  const isSameCountry = current.placeCountry === restored.placeCountry;
  return {
    ...restored,
    ...locationSettingsSchema.parse(current),
    onboarded: true,
    method: isSameCountry ? restored.method : current.method,
  };
}

export function defineSettingsRecord(
  device: Device,
): RecordDefinition<Settings> {
  return {
    key: 'settings',
    schema: settingsSchema,
    initialFields: getInitialReaderSettings(device.getLanguageCodes()),
    migrations: {2: migrateToFormat2},
    merge: mergeSettings,
  };
}
