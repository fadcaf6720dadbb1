import type {Clock} from '../../src/types/device';

export interface ClockStandIn extends Clock {
  /** Jumps to a moment, and runs on from there. */
  set(now: number): void;
  setTimeZone(zone: string): void;
  set24Hour(on: boolean): void;
}

export function createClock(): ClockStandIn {
  const system = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  let ahead = 0;
  let zone = system.timeZone;
  let uses24Hour = !system.hour12;
  return {
    now: () => Date.now() + ahead,
    timeZone: () => zone,
    uses24Hour: () => uses24Hour,
    set(now) {
      ahead = now - Date.now();
    },
    setTimeZone(next) {
      zone = next;
    },
    set24Hour(on) {
      uses24Hour = on;
    },
  };
}
