import {version} from '../../package.json';
import {useStorePart} from '../../src/hooks/useStore';
import {createStore} from '../../src/services/store';
import type {ColorScheme, Device} from '../../src/types/device';
import type {StorageDevice} from '../../src/types/storageDevice';
import type {Store} from '../../src/types/store';
import {createAlarmsStandIns, type AlarmsStandIns} from './alarmsStandIns';
import {createClock} from './clock';
import {createFilesStandIn, type FilesStandIn} from './files';
import {createLifecycle} from './lifecycle';
import {
  createLocationStandIns,
  type LocationStandIns,
} from './locationStandIns';
import {createMosquesStandIns, type MosquesStandIns} from './mosquesStandIns';
import type {Switches} from './switches';
import type {World} from './world';

/** Something the app asked the phone to do. */
export interface Effect {
  kind: 'copy' | 'share' | 'openUrl' | 'openSettings' | 'vibrate';
  text?: string;
}

export interface LoggedError {
  operation: string;
  error: unknown;
}

/** Storage and rendering differ between a browser and Jest, so each brings its own. */
type HostParts = keyof StorageDevice | 'SteadyScrollView' | 'MeasuredText';

export type StandIns = World &
  LocationStandIns &
  AlarmsStandIns &
  MosquesStandIns &
  Omit<Device, HostParts> & {
    effects: Store<Effect[]>;
    colorScheme: Store<ColorScheme>;
    files: FilesStandIn;
    loggedErrors: LoggedError[];
    isKeptAwake(): boolean;
  };

/** A stateful pretend phone, shared by the preview and the tests. */
export function createStandIns(initial: Switches): StandIns {
  const world = {
    switches: createStore(initial),
    clock: createClock(),
    lifecycle: createLifecycle(),
  };
  const effects = createStore<Effect[]>([]);
  const record = async (effect: Effect): Promise<void> =>
    effects.set([...effects.get(), effect]);
  const loggedErrors: LoggedError[] = [];
  const colorScheme = createStore<ColorScheme>('unspecified');
  let keptAwake = false;
  return {
    ...world,
    ...createLocationStandIns(world),
    ...createAlarmsStandIns(world),
    ...createMosquesStandIns(world),
    effects,
    loggedErrors,
    colorScheme,
    setColorScheme: colorScheme.set,
    appVersion: version,
    files: createFilesStandIn(),
    getLanguageCodes: () => ['en'],
    logError: (operation, error) => loggedErrors.push({operation, error}),
    copy: text => record({kind: 'copy', text}),
    share: text => record({kind: 'share', text}),
    openUrl: text => record({kind: 'openUrl', text}),
    openSettings: () => record({kind: 'openSettings'}),
    vibrate: () => record({kind: 'vibrate'}),
    isKeptAwake: () => keptAwake,
    keepAwake() {
      keptAwake = true;
      return () => {
        keptAwake = false;
      };
    },
    useFontScale: () =>
      useStorePart(world.switches, ({fontScale}) => Number(fontScale) || 1),
  };
}
