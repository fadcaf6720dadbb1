import {act, screen} from '@testing-library/react-native';
import {enterText, pressElement} from '../support/interactions';
import {createPhone, IN_LONDON} from '../support/phone';

export const HOUR_MS = 3_600_000;
export const GPS_SOURCE = {locationSource: 'gps'};

/** Launches the app at `route`. `device` overrides parts of the stand-in device. */
export async function openScreen(
  route: 'Qibla' | 'Mosques',
  {switches = {}, settings = {}, device = {}} = {},
) {
  const phone = createPhone({switches, settings: {...IN_LONDON, ...settings}});
  const app = await phone.launch(() => device);
  await app.navigate(route);
  const setSwitches = values => act(async () => phone.switches.set(values));
  /** Leaves the app, and returns to it `elapsedMs` later under other switches. */
  async function leaveAndReturn(values, elapsedMs = 0) {
    await act(async () => phone.lifecycle.background());
    phone.clock.set(phone.clock.now() + elapsedMs);
    await setSwitches(values);
    await act(async () => phone.lifecycle.foreground());
  }
  return {
    ...app,
    phone,
    setSwitches,
    leaveAndReturn,
    requests: phone.mosqueSearch.requests,
  };
}

/** Selects the first result for `query` on the Location screen. */
export async function selectCity(query: string) {
  await enterText(screen.getByTestId('city-search'), query);
  await pressElement(screen.getAllByTestId('city-result')[0]);
}
