import {existsSync} from 'node:fs';
import {NativeModules} from 'react-native';

const EVENT_EMITTER = {addListener() {}, removeListeners() {}};

/**
 * Registers stateful stand-ins for the iOS native modules, so that the
 * libraries' JavaScript runs unchanged. Call it before importing the libraries.
 */
export function installNativeModules(coords: {
  latitude: number;
  longitude: number;
}) {
  const records = new Map<string, string>();
  const triggers = new Map();
  const grantedPermissions = new Set<string>();
  const authorizationStatus = {notDetermined: -1, authorized: 1};

  Object.assign(NativeModules, {
    CompassHeading: {...EVENT_EMITTER, start() {}, stop() {}},
    NotifeeApiModule: {
      ...EVENT_EMITTER,
      getNotificationSettings: async () => ({
        authorizationStatus: grantedPermissions.has('notifications')
          ? authorizationStatus.authorized
          : authorizationStatus.notDetermined,
        ios: {},
      }),
      getTriggerNotifications: async () => [...triggers.values()],
      async createTriggerNotification(notification, trigger) {
        triggers.set(notification.id, {notification, trigger});
      },
      async cancelTriggerNotificationsWithIds(ids) {
        ids.forEach(id => triggers.delete(id));
      },
    },
    ReactNativeBlobUtil: {
      ...EVENT_EMITTER,
      fetchBlob() {},
      fetchBlobForm() {},
      getConstants: () => ({DocumentDir: process.cwd()}),
      exists: (path, callback) => callback(existsSync(path), false),
    },
    RNDocumentPicker: {},
    ReactNativeKCKeepAwake: {},
    RNAsyncStorage: {
      getKeys: async () => [...records.keys()],
      getValues: async (_database, keys) =>
        keys.map(key => ({key, value: records.get(key) ?? null})),
      async setValues(_database, entries) {
        entries.forEach(({key, value}) => records.set(key, value));
      },
    },
    RNCClipboard: EVENT_EMITTER,
    RNCNetInfo: {
      ...EVENT_EMITTER,
      configure() {},
      getCurrentState: async () => ({type: 'wifi', isConnected: true}),
    },
    RNDeviceInfo: {
      ...EVENT_EMITTER,
      appVersion: '1.2.3',
      bundleId: 'app.fanous',
    },
    RNFusedLocation: {
      ...EVENT_EMITTER,
      getCurrentPosition: (_options, onSuccess) => onSuccess({coords}),
    },
    RNLocalize: {
      getLocales: () => [{languageCode: 'en'}],
      getTimeZone: () => 'Europe/London',
      uses24HourClock: () => true,
    },
    RNMapsAirModule: {},
    RNPermissions: {
      check: async permission =>
        grantedPermissions.has(permission) ? 'granted' : 'denied',
      async request(permission) {
        grantedPermissions.add(permission);
        return 'granted';
      },
      async requestNotifications() {
        grantedPermissions.add('notifications');
        return {status: 'granted', settings: {}};
      },
    },
    RNSoundPlayer: EVENT_EMITTER,
  });
  return {triggers};
}
