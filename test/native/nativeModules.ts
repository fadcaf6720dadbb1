import {rmSync} from 'node:fs';
import {NativeModules} from 'react-native';
import {createFileModules} from './fileModules';

const EVENT_EMITTER = {addListener() {}, removeListeners() {}};
const LONDON = {latitude: 51.5074, longitude: -0.1278};
const ANDROID_API_LEVEL = 35;
const NOTIFICATION_PERMISSION = 'android.permission.POST_NOTIFICATIONS';
const AUTHORIZATION_STATUS = {notDetermined: -1, authorized: 1};

/**
 * Registers stateful stand-ins for the native modules of both platforms, so that
 * the libraries' JavaScript runs unchanged. Call it before importing the libraries.
 */
export function installNativeModules() {
  const files = createFileModules();
  const records = new Map<string, string>();
  const grantedPermissions = new Set<string>();
  const state = {
    files: files.state,
    triggers: new Map(),
    channels: [],
    clipboardText: '',
    sharedTexts: [] as string[],
    openedUrls: [] as string[],
  };
  afterAll(() => rmSync(files.state.root, {recursive: true}));

  const checkPermission = (permission: string) =>
    grantedPermissions.has(permission) ? 'granted' : 'denied';
  function grantPermission(permission: string) {
    grantedPermissions.add(permission);
    return 'granted';
  }
  const mapPermissions = getStatus => async (permissions: string[]) =>
    Object.fromEntries(permissions.map(name => [name, getStatus(name)]));
  const cancelTriggers = async ids =>
    ids.forEach(id => state.triggers.delete(id));
  const linking = {
    ...EVENT_EMITTER,
    async openURL(url: string) {
      if (!/^(https|geo):/.test(url)) {
        throw new Error(`No app handles ${url}`);
      }
      state.openedUrls.push(url);
    },
    openSettings: async () => state.openedUrls.push('app-settings:'),
  };

  const platformConstants = NativeModules.PlatformConstants.getConstants();
  Object.assign(NativeModules, {
    ActionSheetManager: {
      showShareActionSheetWithOptions({message}, _onError, onSuccess) {
        state.sharedTexts.push(message);
        onSuccess(true);
      },
    },
    CompassHeading: {...EVENT_EMITTER, start() {}, stop() {}},
    IntentAndroid: linking,
    LinkingManager: linking,
    NotifeeApiModule: {
      ...EVENT_EMITTER,
      ANDROID_API_LEVEL,
      getNotificationSettings: async () => ({
        authorizationStatus: grantedPermissions.has(NOTIFICATION_PERMISSION)
          ? AUTHORIZATION_STATUS.authorized
          : AUTHORIZATION_STATUS.notDetermined,
        android: {alarm: 1},
        ios: {},
      }),
      getChannels: async () => state.channels,
      createChannels: async channels => state.channels.push(...channels),
      getTriggerNotifications: async () => [...state.triggers.values()],
      async createTriggerNotification(notification, trigger) {
        state.triggers.set(notification.id, {notification, trigger});
      },
      cancelAllNotifications: async () => state.triggers.clear(),
      cancelAllNotificationsWithIds: cancelTriggers,
      cancelTriggerNotificationsWithIds: cancelTriggers,
    },
    PlatformConstants: {
      getConstants: () => ({...platformConstants, Version: ANDROID_API_LEVEL}),
    },
    ReactNativeBlobUtil: {...EVENT_EMITTER, ...files.blobUtil},
    ReactNativeKCKeepAwake: {activate() {}, deactivate() {}},
    RNAsyncStorage: {
      getKeys: async () => [...records.keys()],
      getValues: async (_database, keys) =>
        keys.map(key => ({key, value: records.get(key) ?? null})),
      async setValues(_database, entries) {
        entries.forEach(({key, value}) => records.set(key, value));
      },
      removeValues: async (_database, keys) =>
        keys.forEach(key => records.delete(key)),
    },
    RNCClipboard: {
      ...EVENT_EMITTER,
      setString: text => (state.clipboardText = text),
    },
    RNCDatePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCTimePicker: {},
    RNCNetInfo: {
      ...EVENT_EMITTER,
      configure() {},
      getCurrentState: async () => ({type: 'wifi', isConnected: true}),
    },
    RNDeviceInfo: {
      ...EVENT_EMITTER,
      appVersion: '1.2.3',
      bundleId: 'app.fanous',
      hasSystemFeatureSync: () => true,
    },
    RNDocumentPicker: files.documentPicker,
    RNFusedLocation: {
      ...EVENT_EMITTER,
      getCurrentPosition: (_options, onSuccess) =>
        onSuccess({coords: LONDON, timestamp: Date.now()}),
    },
    RNLocalize: {
      getLocales: () => [{languageCode: 'en'}],
      getTimeZone: () => 'Europe/London',
      uses24HourClock: () => true,
    },
    RNMapsAirModule: {},
    RNPermissions: {
      check: async permission => checkPermission(permission),
      checkMultiple: mapPermissions(checkPermission),
      request: async permission => grantPermission(permission),
      requestMultiple: mapPermissions(grantPermission),
      requestNotifications: async () => ({
        status: grantPermission(NOTIFICATION_PERMISSION),
        settings: {},
      }),
    },
    RNSoundPlayer: EVENT_EMITTER,
    ShareModule: {share: async ({message}) => state.sharedTexts.push(message)},
  });
  return state;
}
