import type {
  NotificationCenter,
  NotificationPermissions,
} from '../../types/alarmsDevice';
import type {Store} from '../../types/store';
import {createStore} from '../store';

export interface PermissionsStore extends Store<NotificationPermissions> {
  /** Reads the system state into the store and returns it. */
  refresh(): Promise<NotificationPermissions>;
}

export function createPermissionsStore(
  center: NotificationCenter,
): PermissionsStore {
  // The initial value is optimistic, so that no warning flashes during launch.
  const {get, set, subscribe} = createStore<NotificationPermissions>({
    status: 'granted',
    canScheduleExact: true,
    blockedChannels: [],
  });
  return {
    get,
    subscribe,
    async refresh() {
      const permissions = await center.getPermissions();
      if (JSON.stringify(permissions) !== JSON.stringify(get())) {
        set(permissions);
      }
      return permissions;
    },
  };
}
