import type {AlarmSettings, AlarmSound} from '../../types/alarms';
import type {Prayer} from '../../types/prayer';
import {createOffsetDraft, type OffsetDraft} from './offsetDraft';

/** The state of the Alarm Settings form. */
export interface AlarmDraft {
  prayer: Prayer;
  enabled: boolean;
  sound: AlarmSound;
  offset: OffsetDraft;
  isInsistent: boolean;
  /** Whether `setAlarmOffset`, rather than the user, selected the beep. */
  isBeepPreselected: boolean;
}

export function createAlarmDraft(
  prayer: Prayer,
  alarms: AlarmSettings,
): AlarmDraft {
  const {enabled, sound, offsetMin, isInsistent} = alarms[prayer];
  const offset = createOffsetDraft(offsetMin);
  return {
    prayer,
    enabled,
    sound,
    offset,
    isInsistent,
    isBeepPreselected: false,
  };
}

export function isEarlyMaghrib({prayer, offset}: AlarmDraft): boolean {
  return prayer === 'maghrib' && offset.direction === 'before';
}

export function setAlarmSound(
  draft: AlarmDraft,
  sound: AlarmSound,
): AlarmDraft {
  return {...draft, sound, isBeepPreselected: false};
}

/**
 * An adhan before Maghrib could end a fast early, so moving that alarm earlier
 * preselects the beep. Moving it back restores the adhan.
 */
export function setAlarmOffset(
  draft: AlarmDraft,
  offset: OffsetDraft,
): AlarmDraft {
  const updated = {...draft, offset};
  if (
    isEarlyMaghrib(updated) &&
    !isEarlyMaghrib(draft) &&
    draft.sound === 'adhan'
  ) {
    return {...updated, sound: 'beep', isBeepPreselected: true};
  }
  if (!isEarlyMaghrib(updated) && draft.isBeepPreselected) {
    return setAlarmSound(updated, 'adhan');
  }
  return updated;
}
