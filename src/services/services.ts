import {openAlarmsServices, type AlarmsServices} from './alarms';
import {createBackupService, type BackupService} from './backup';
import type {Core} from './core';
import {openDuasServices, type DuasServices} from './duas';
import {openLocationServices, type LocationServices} from './location';
import {openMosquesServices, type MosquesServices} from './mosques';
import {openQuranServices, type QuranServices} from './quran';
import {openTimesServices, type TimesServices} from './times';

export type Services = Core &
  QuranServices &
  TimesServices &
  LocationServices &
  AlarmsServices &
  DuasServices &
  MosquesServices & {backups: BackupService};

/** Runs before the first screen and in background tasks, so no feature may do heavy work here. */
export function openServices(core: Core): Services {
  const times = openTimesServices(core);
  return {
    ...core,
    ...openQuranServices(core),
    ...times,
    ...openLocationServices(core),
    ...openAlarmsServices({...core, ...times}),
    ...openDuasServices(core),
    ...openMosquesServices(core),
    backups: createBackupService(core),
  };
}
