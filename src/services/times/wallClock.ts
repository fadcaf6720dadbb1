import {MINUTE, SECOND} from '../../domain/calendar/dates';
import {dateAt} from '../../domain/calendar/zones';
import type {Device} from '../../types/device';
import type {CivilDate} from '../../types/prayer';
import type {Store, Unsubscribe} from '../../types/store';
import {createStore} from '../store';

export interface WallClock {
  /** The start of the present second and minute, in epoch milliseconds. */
  second: number;
  minute: number;
  today: CivilDate;
  zone: string;
  uses24Hour: boolean;
}

/**
 * What the phone's clock shows. It ticks each second, but only while a screen
 * watches it. Read one field with `useStorePart`, to render only when that changes.
 */
export function createWallClock({clock, lifecycle}: Device): Store<WallClock> {
  function read(): WallClock {
    const now = clock.now();
    const zone = clock.timeZone();
    return {
      second: now - (now % SECOND),
      minute: now - (now % MINUTE),
      today: dateAt(now, zone),
      zone,
      uses24Hour: clock.uses24Hour(),
    };
  }

  const shown = createStore<WallClock | null>(null);

  function run(): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const tick = (): void => {
      clearTimeout(timer);
      timer = setTimeout(tick, SECOND - (clock.now() % SECOND));
      shown.set(read());
    };
    const stopListening = lifecycle.onForeground(tick);
    tick();
    return () => {
      clearTimeout(timer);
      stopListening();
      shown.set(null);
    };
  }

  let watchers = 0;
  let stop: Unsubscribe;
  return {
    get: () => shown.get() ?? read(),
    subscribe(listener) {
      if (watchers++ === 0) {
        stop = run();
      }
      const unsubscribe = shown.subscribe(listener);
      return () => {
        unsubscribe();
        if (--watchers === 0) {
          stop();
        }
      };
    },
  };
}
