import {screen} from '@testing-library/react-native';
import {pressElement} from '../../support/interactions';
import {createPhone} from '../../support/phone';
import {getVerseTestId, parseCitation} from './citations';
import {layOutReader} from './readerLayout';

export const getVerseRow = (citation: string) =>
  screen.getByTestId(getVerseTestId(citation));

export const pressBack = () => pressElement(screen.getByLabelText('Back'));

/** Kills the app if it is running on `phone`, launches it and opens the Quran tab. */
export async function launchQuranTab(phone = createPhone()) {
  const app = await phone.launch();
  await pressElement(screen.getByTestId('tab-quran'));
  return {phone, ...app};
}

export async function launchReader(citation: string, phone = createPhone()) {
  const app = await launchQuranTab(phone);
  await app.navigate('Reader', {verse: parseCitation(citation)});
  return {...app, reader: await layOutReader()};
}

export async function continueReading() {
  await pressElement(screen.findByTestId('continue-reading'));
  return layOutReader();
}
