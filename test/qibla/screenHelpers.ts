import {act, fireEvent, screen} from '@testing-library/react-native';
import {createPhone, IN_LONDON} from '../support/phone';

/** Launches the app at `route`. `device` overrides parts of the stand-in device. */
export async function openScreen(
  route: 'Qibla' | 'Mosques',
  {switches = {}, settings = {}, device = {}} = {},
) {
  const phone = createPhone({switches, settings: {...IN_LONDON, ...settings}});
  const app = await phone.launch(() => device);
  await app.navigate(route);
  const setSwitches = values => act(async () => phone.switches.set(values));
  return {...app, phone, setSwitches, requests: phone.mosqueSearch.requests};
}

export function pressText(text: string) {
  return act(async () => fireEvent.press(screen.getByText(text)));
}
