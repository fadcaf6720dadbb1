import {screen, within} from '@testing-library/react-native';
import {fonts} from '../../src/theme';
import {getVerseRow, launchReader} from '../quran/support/navigation';
import {pressElement} from '../support/interactions';
import {createPhone, IN_LONDON} from '../support/phone';
import {readBundledVerse} from './support';

const createPhoneWith = settings =>
  createPhone({settings: {...IN_LONDON, ...settings}});

async function openVerse(citation: string, settings) {
  await launchReader(citation, createPhoneWith(settings));
  return within(getVerseRow(citation));
}

test('Urdu is set right to left in Nastaliq', async () => {
  const row = await openVerse('2:255', {translation: 'jalandhry'});
  expect(
    row.getByText(readBundledVerse('jalandhry', '2:255').text),
  ).toHaveStyle({
    fontFamily: fonts.nastaliq,
    writingDirection: 'rtl',
    fontSize: 16,
    lineHeight: 40,
  });
});

test('a withheld verse says so, and shows the English left to right', async () => {
  const row = await openVerse('11:108', {translation: 'jalandhry'});
  expect(row.getByText(/withheld.*Saheeh International/)).toBeOnTheScreen();
  expect(row.getByText(/^And as for those who were/)).toHaveStyle({
    writingDirection: 'ltr',
  });
});

describe('footnotes', () => {
  test('a marker opens its own footnote alone', async () => {
    const row = await openVerse('2:255', {translation: 'saheeh'});
    await pressElement(row.getByText('[101]'));
    expect(await screen.findByTestId('footnote')).toHaveTextContent(
      /^\[101\] Chair/,
    );
  });

  test("the sheet offers the verse's other footnotes", async () => {
    const row = await openVerse('2:255', {translation: 'saheeh'});
    await pressElement(row.getByText('[101]'));
    await pressElement(screen.findByText('All notes on this verse'));
    expect(screen.getAllByTestId('footnote')).toHaveLength(6);
  });

  test('notes without a marker open from an asterisk, without their markup', async () => {
    const row = await openVerse('3:121', {translation: 'zakaria'});
    await pressElement(row.getByText('[*]'));
    expect(await screen.findByTestId('footnote')).toHaveTextContent(
      'তেরতম রুকূ‘',
    );
  });

  test('a marker without a footnote says so', async () => {
    const row = await openVerse('55:41', {translation: 'zakaria'});
    await pressElement(row.getAllByTestId('footnote-marker')[0]);
    expect(
      await screen.findByText(/no footnote for this marker/),
    ).toBeOnTheScreen();
  });
});

describe('a commentary on several verses', () => {
  test('is shown once, with its range', async () => {
    const row = await openVerse('94:5', {translation: 'muyassar'});
    expect(row.getByText('Commentary on 94:5–6')).toBeOnTheScreen();
    expect(screen.getAllByText(/إن مع الضيق/)).toHaveLength(1);
  });

  test('opens from a later verse', async () => {
    const row = await openVerse('94:6', {translation: 'muyassar'});
    await pressElement(row.getByText('Read the commentary on 94:5–6'));
    expect(
      screen.getByText(readBundledVerse('muyassar', '94:6').text),
    ).toBeOnTheScreen();
  });
});

describe('the picker', () => {
  async function openPicker() {
    const phone = createPhone();
    const {services, navigate} = await phone.launch();
    await navigate('Settings');
    await pressElement(screen.findByTestId('choose-translation'));
    return {
      phone,
      services,
      russianOption: await screen.findByTestId('translation-kuliev'),
    };
  }

  test('names a language in its own script, with its translator and a sample', async () => {
    const {russianOption} = await openPicker();
    expect(russianOption).toHaveTextContent(
      /Русский.*Elmir Kuliev.*За каждой тягостью/,
    );
  });

  test('reads no edition', async () => {
    const {phone} = await openPicker();
    expect(phone.disk.assetReads).toEqual(['editions/samples.json']);
  });

  test('applies a choice and closes', async () => {
    const {russianOption, services} = await openPicker();
    await pressElement(russianOption);
    expect(services.settings.get().translation).toBe('kuliev');
    expect(russianOption).not.toBeOnTheScreen();
  });
});
