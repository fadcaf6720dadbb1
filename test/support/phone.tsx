import {existsSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import {act, render} from '@testing-library/react-native';
import {ScrollView, Text} from 'react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';
import {App} from '../../App';
import {createStandIns} from '../../dev/standins';
import type {Switches} from '../../dev/standins/switches';
import {parseUserVersion} from '../../src/domain/sqliteHeader';
import {runtimeOf} from '../../src/services/runtime';
import type {Services} from '../../src/services/services';
import {serializeRecord} from '../../src/services/storage/records';
import type {Device} from '../../src/types/device';
import type {Settings} from '../../src/types/settings';

export const IN_LONDON: Partial<Settings> = {
  onboarded: true,
  lat: 51.5074,
  lng: -0.1278,
  placeName: 'London',
  placeZone: 'Europe/London',
  placeCountry: 'GB',
  placeElevationM: 25,
};

// bottom-sheet passes dependency lists that Reanimated warns about, and ignores, on phones.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

const cleanUps: (() => Promise<void>)[] = [];
afterEach(() => Promise.all(cleanUps.splice(0).map(cleanUp => cleanUp())));

interface Options {
  /** Stored before the first launch; null is a fresh install. */
  settings?: Partial<Settings> | null;
  switches?: Switches;
  now?: string;
  zone?: string;
  languageCodes?: string[];
}

/** A phone whose stand-ins and real SQLite files outlive each run of the app. */
export function createPhone({
  settings = IN_LONDON,
  switches = {},
  now = '2027-01-07T12:00:00Z',
  zone = 'Europe/London',
  languageCodes = ['en'],
}: Options = {}) {
  const standIns = createStandIns(switches);
  standIns.clock.set(Date.parse(now));
  standIns.clock.setTimeZone(zone);
  standIns.clock.set24Hour(true);

  const disk = {
    directory: mkdtempSync(join(tmpdir(), 'fanous-')),
    records: new Map<string, string>(
      settings ? [['settings', serializeRecord(settings)]] : [],
    ),
    /** While true, every write fails. */
    full: false,
    /** The app is killed when it attempts a write beyond this many. */
    writesUntilKill: Infinity,
    /** The path of each asset that the app has read, in order. */
    assetReads: [] as string[],
    getDatabasePath: (dbName: string) => join(disk.directory, `${dbName}.db`),
  };
  let running:
    {alive: boolean; services?: Services | null; unmount?(): void} | undefined;

  /** The device of one run. Once that run is killed, nothing it writes reaches the disk. */
  function connect(): Device {
    const run = (running = {alive: true});
    /** Counts one write, and returns whether the run is still alive to make it. */
    const countWrite = () => (run.alive &&= disk.writesUntilKill-- > 0);
    const refusal = () =>
      (!countWrite() || disk.full) && new Error('database or disk is full');
    const writing = async (write: () => void) => {
      const error = refusal();
      if (error) {
        throw error;
      }
      write();
    };
    class Adapter extends SQLiteAdapter {
      constructor(options) {
        super(options);
        // The app handles this through `onSetUpError`, but Jest fails on the unhandled rejection.
        this.initializingPromise.catch(() => {});
      }
      batch(operations, callback) {
        const error = refusal();
        return error ? callback({error}) : super.batch(operations, callback);
      }
      setLocal(key, value, callback) {
        const error = refusal();
        return error ? callback({error}) : super.setLocal(key, value, callback);
      }
    }
    return {
      ...standIns,
      keyValue: {
        getAllKeys: async () => [...disk.records.keys()],
        getMany: async keys =>
          Object.fromEntries(
            keys.map(key => [key, disk.records.get(key) ?? null]),
          ),
        setItem: (key, value) => writing(() => disk.records.set(key, value)),
        removeMany: keys =>
          writing(() => keys.forEach(key => disk.records.delete(key))),
      },
      openDatabase: setup =>
        new Adapter({...setup, dbName: disk.getDatabasePath(setup.dbName)}),
      async readDatabaseVersion(dbName) {
        const path = disk.getDatabasePath(dbName);
        return existsSync(path) ? parseUserVersion(readFileSync(path)) : 0;
      },
      async deleteDatabase(dbName) {
        if (!countWrite()) {
          throw new Error('The app was killed');
        }
        rmSync(disk.getDatabasePath(dbName), {force: true});
      },
      async readAsset(path) {
        disk.assetReads.push(path);
        return readFileSync(join(__dirname, '../../assets/data', path), 'utf8');
      },
      getLanguageCodes: () => languageCodes,
      SteadyScrollView: ScrollView,
      MeasuredText: Text,
    };
  }

  /** Ends the app with no warning and no chance to save. */
  async function kill() {
    const run = running;
    running = undefined;
    if (run) {
      run.alive = false;
      run.unmount?.();
      await run.services?.close();
    }
  }

  /** Starts the services with no screen, as a background task does. `change` swaps parts of the device. */
  async function start(
    change: (device: Device) => Partial<Device> = () => ({}),
  ) {
    await kill();
    const connected = connect();
    const run = running!;
    const device = {...connected, ...change(connected)};
    const runtime = runtimeOf(device);
    runtime.subscribe(() => {
      const state = runtime.get();
      run.services = state.status === 'ready' ? state.services : null;
    });
    return {device, runtime, services: (await runtime.start())!};
  }

  /** Starts the whole app. Query it through Testing Library's `screen`. */
  async function launch(change?: Parameters<typeof start>[0]) {
    const started = await start(change);
    let navigation;
    const view = render(
      <App device={started.device} onReady={ready => (navigation = ready)} />,
    );
    running!.unmount = view.unmount;
    await act(async () => {});
    return {
      ...started,
      navigate: (name: string, params?: object) =>
        act(async () => navigation.navigate(name, params)),
    };
  }

  /** Waits for the writes under way. */
  const saved = () =>
    act(async () => running?.services?.storage.saver.save(async () => {}));

  /** Unlike `saved`, makes no write of its own, which would retry the failed ones. */
  const waitForQueuedWrites = () =>
    act(async () =>
      running?.services?.storage.saver.runExclusively(async () => {}),
    );

  cleanUps.push(async () => {
    await kill();
    rmSync(disk.directory, {recursive: true, force: true});
  });

  return {...standIns, disk, start, launch, kill, saved, waitForQueuedWrites};
}
