import {openAlarmsServices, type AlarmsServices} from './alarms';
import {createBackupService, type BackupService} from './backup';
import type {Core} from './core';
import {openDuasServices, type DuasServices} from './duas';
import {openPlaceServices, type PlaceServices} from './place';
import {openQiblaServices, type QiblaServices} from './qibla';
import {openQuranServices, type QuranServices} from './quran';
import {openTimesServices, type TimesServices} from './times';

export type Services = Core &
  QuranServices &
  TimesServices &
  PlaceServices &
  AlarmsServices &
  DuasServices &
  QiblaServices & {backups: BackupService};

/** Runs before the first screen and in background tasks, so no feature may do heavy work here. */
export function openServices(core: Core): Services {
  return {
    ...core,
    ...openQuranServices(core),
    ...openTimesServices(core),
    ...openPlaceServices(core),
    ...openAlarmsServices(core),
    ...openDuasServices(core),
    ...openQiblaServices(core),
    backups: createBackupService(core),
  };
}
