import type {Services} from '../../src/services/services';
import type {StandIns} from '../standins';
import {parseLocationSwitch} from '../standins/locationStandIns';

/** Completes onboarding with the default settings if the `place` switch is set and no profile is stored. */
export async function onboardAtPlace(
  {switches}: StandIns,
  {settings, geocoder}: Services,
): Promise<void> {
  const coordinates = parseLocationSwitch(switches.get().place ?? '');
  if (coordinates && !settings.get().onboarded) {
    await settings.update({
      ...(await geocoder.resolveLocation(coordinates, 'gps')),
      onboarded: true,
    });
  }
}
