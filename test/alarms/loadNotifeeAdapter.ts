/** A stateful stand-in for Notifee's native module. It stores the output of Notifee's validators. */
function createNativeModule() {
  const state = {
    triggers: new Map(),
    channels: [] as {id: string; sound?: string; blocked?: boolean}[],
    settings: {authorizationStatus: 1, android: {alarm: 1}},
  };
  const cancelByIds = async (ids: string[]) =>
    ids.forEach(id => state.triggers.delete(id));
  const nativeModule = {
    ANDROID_API_LEVEL: 35,
    addListener() {},
    removeListeners() {},
    getNotificationSettings: async () => state.settings,
    getChannels: async () => state.channels,
    createChannels: async channels => state.channels.push(...channels),
    getTriggerNotifications: async () => [...state.triggers.values()],
    createTriggerNotification: async (notification, trigger) =>
      state.triggers.set(notification.id, {notification, trigger}),
    cancelAllNotificationsWithIds: cancelByIds,
    cancelTriggerNotificationsWithIds: cancelByIds,
  };
  return {state, nativeModule};
}

/** Loads the real adapter and Notifee's real JavaScript layer for `platform`. */
export function loadNotifeeAdapter(platform: 'android' | 'ios', apiLevel = 35) {
  jest.resetModules();
  jest.doMock('react-native-permissions', () =>
    require('react-native-permissions/mock'),
  );
  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  const {state, nativeModule} = createNativeModule();
  const headlessTasks = new Map();
  Platform.OS = platform;
  Object.defineProperty(Platform, 'Version', {value: apiLevel});
  NativeModules.NotifeeApiModule = nativeModule;
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));

  const adapter = require('../../src/device/alarms/notificationCenter');
  const eventName = 'app.notifee.notification-event';
  return {
    center: adapter.createNotificationCenter(),
    onBackgroundDelivery: adapter.onBackgroundDelivery,
    notifee: require('@notifee/react-native'),
    native: state,
    emitForegroundEvent: event => DeviceEventEmitter.emit(eventName, event),
    runHeadlessTask: event => headlessTasks.get(eventName)()(event),
  };
}
