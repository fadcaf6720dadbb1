import type {DeviceLocation} from '../../types/location';
import type {LocationResult} from '../../types/locationDevice';
import type {Store} from '../../types/store';
import type {Core} from '../core';
import {createStore} from '../store';

/** The only caller of `device.location`. It starts idle, so a background task never reads the location. */
export interface DeviceLocationService extends Store<DeviceLocation> {
  /** Never prompts. Also runs whenever the app returns to the foreground. */
  refreshFix(): Promise<LocationResult>;
  /** May prompt for the permission, and uses GPS. */
  requestFix(): Promise<LocationResult>;
}

export function openDeviceLocation({
  device,
  onClose,
}: Core): DeviceLocationService {
  const {get, set, subscribe} = createStore<DeviceLocation>({
    fix: null,
    fixAgeMs: 0,
    isLocating: false,
    error: null,
  });
  /** The attempts that can still change the state, oldest first. */
  let pendingAttempts: Promise<LocationResult>[] = [];

  function publishState({
    fix,
    error,
  }: Pick<DeviceLocation, 'fix' | 'error'>): void {
    const isLocating = pendingAttempts.length > 0;
    set({
      fix,
      // The absolute value keeps a clock that was set back from making an old fix current.
      fixAgeMs: fix ? Math.abs(device.clock.now() - fix.timestamp) : 0,
      isLocating,
      error: isLocating ? null : error,
    });
  }

  async function trackAttempt(
    attempt: Promise<LocationResult>,
  ): Promise<LocationResult> {
    pendingAttempts.push(attempt);
    publishState(get());
    const result = await attempt;
    const index = pendingAttempts.indexOf(attempt);
    if (index < 0) {
      return result;
    }
    if (typeof result === 'string') {
      pendingAttempts.splice(index, 1);
      publishState({fix: get().fix, error: result});
    } else {
      // A fix supersedes the attempts that started before it.
      pendingAttempts = pendingAttempts.slice(index + 1);
      publishState({
        fix: {...result, timestamp: device.clock.now()},
        error: null,
      });
    }
    return result;
  }

  const refreshFix = (): Promise<LocationResult> =>
    trackAttempt(device.location.getLocationWithoutPrompt());
  onClose(device.lifecycle.onForeground(refreshFix));

  return {
    get,
    subscribe,
    refreshFix,
    requestFix: () => trackAttempt(device.location.requestLocation()),
  };
}
