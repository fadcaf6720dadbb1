import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import type {KhatmPlan} from '../../src/types/reading';
import {parseCitation} from '../quran/support/citations';
import {
  getVerseRow,
  launchQuranTab,
  launchReader,
  pressBack,
} from '../quran/support/navigation';
import {layOutReader} from '../quran/support/readerLayout';
import {enterText, pressElement, waitForTimeout} from '../support/interactions';
import {createPhone} from '../support/phone';
import {createSimulatedReader, type SimulatedReader} from './simulatedReader';

const FIRST_OF_RAMADAN = '2027-02-08T12:00:00Z';
const RAMADAN_PLAN: KhatmPlan = {kind: 'ramadan', hijriYear: 1448};

async function createPhoneAfter(
  prepare: (reader: SimulatedReader) => unknown,
  now?: string,
) {
  const reader = await createSimulatedReader('verses', createPhone({now}));
  prepare(reader);
  await reader.phone.saved();
  return reader.phone;
}

/** On the first of Ramadan, whose portion is pages 1 to 21, with the khatm read up to `citation`. */
const createPhoneWithPlan = (citation: string) =>
  createPhoneAfter(reader => {
    reader.moveKhatm('1:1');
    reader.getServices().khatm.setPlan(RAMADAN_PLAN);
    reader.read('1:1', citation);
  }, FIRST_OF_RAMADAN);

const getKhatmCard = () => screen.getByTestId('khatm');
const getOpenedVerse = async () => (await layOutReader()).getTopVerse();

test('the two cards are one when they stand at the same verse', async () => {
  await launchQuranTab(await createPhoneAfter(({read}) => read('1:1', '4:23')));
  expect(screen.getByTestId('continue-reading')).toContainElement(
    getKhatmCard(),
  );
});

test('three verses of Ya-Sin claim no progress', async () => {
  await launchQuranTab(
    await createPhoneAfter(({read}) => read('36:1', '36:3')),
  );
  expect(screen.queryByText(/%/)).toBeNull();
});

describe('after reading to 4:23, then Al-Mulk, then looking up 36:1', () => {
  let app;
  beforeEach(async () => {
    app = await launchQuranTab(
      await createPhoneAfter(reader => {
        reader.read('1:1', '4:23');
        reader.readThrough('67:1', '67:30');
        reader.lookUp('36:1');
      }),
    );
  });

  const listChips = () => screen.getAllByTestId('recent-reading');

  test('the khatm’s card shows its share and verse', () => {
    expect(getKhatmCard()).toHaveTextContent(/13%.*4:23/);
  });

  test('the khatm’s card opens its verse', async () => {
    await pressElement(getKhatmCard());
    expect(await getOpenedVerse()).toBe('4:23');
  });

  test('Recent lists the readings before the look-up', () => {
    const [first, second, third] = listChips();
    expect(first).toHaveTextContent('Al-Mulk');
    expect(second).toHaveTextContent(/4:23/);
    expect(third).toHaveTextContent(/36:1/);
  });

  test('a whole surah’s chip opens its first verse', async () => {
    await pressElement(listChips()[0]);
    expect(await getOpenedVerse()).toBe('67:1');
  });

  test('Undo restores a chip that a long press removed', async () => {
    await act(async () => fireEvent(listChips()[1], 'longPress'));
    expect(listChips()).toHaveLength(2);
    await pressElement(screen.findByText('Undo'));
    expect(listChips()[1]).toHaveTextContent(/4:23/);
  });

  test('the text that Continue reading opens is loaded in advance', async () => {
    const {editions} = app.services;
    await waitFor(
      () =>
        expect(editions.get('uthmani', parseCitation('36:1'))).toBeDefined(),
      {timeout: 10_000},
    );
  });

  test('tapping the tab again clears the search', async () => {
    await enterText(screen.getByTestId('quran-search'), 'juz 3');
    await pressElement(screen.getByTestId('tab-quran'));
    // The navigator handles a repeated tab press in the next frame.
    await waitForTimeout(50);
    expect(screen.getByTestId('quran-search')).toHaveDisplayValue('');
  });
});

describe('in the plan’s sheet', () => {
  beforeEach(async () => {
    await launchQuranTab(
      await createPhoneAfter(({read}) => read('1:1', '2:25')),
    );
    await pressElement(screen.getByLabelText('Khatm plan'));
  });

  async function pickDate(date: string) {
    await pressElement(screen.getByText('Choose a day'));
    await enterText(screen.getByTestId('date-picker'), date);
  }

  const closeSheet = () => pressElement(screen.getByLabelText('Close'));

  test('the end of Ramadan, chosen early, starts with Ramadan', async () => {
    await pressElement(screen.getByText('End of Ramadan'));
    await closeSheet();
    expect(getKhatmCard()).toHaveTextContent(/In Ramadan: 21 pages a day/);
  });

  test('a chosen day gives today’s portion', async () => {
    await pickDate('2027-01-16');
    await closeSheet();
    expect(getKhatmCard()).toHaveTextContent(/Today: pages 5–64 · 60 left/);
  });

  test('a past day is refused with the reason', async () => {
    await pickDate('2027-01-06');
    expect(screen.getByText('Choose today or a later day.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', {name: /No finish date/})).toBeChecked();
  });

  test('Undo restores a removed khatm', async () => {
    await pressElement(screen.getByText('Remove this khatm'));
    expect(screen.queryByTestId('khatm')).toBeNull();
    await pressElement(screen.findByText('Undo'));
    expect(getKhatmCard()).toHaveTextContent(/2:25/);
  });
});

test('Today has a row for the portion', async () => {
  await (await createPhoneWithPlan('2:84')).launch();
  expect(screen.getByTestId('today-khatm')).toHaveTextContent(
    /Today: pages 1–21 · 9 left/,
  );
});

test('the portion changes at midnight while the tab is open', async () => {
  const {phone} = await launchQuranTab(await createPhoneWithPlan('2:84'));
  phone.clock.set(Date.parse('2027-02-09T00:00:00Z'));
  expect(
    await screen.findByText(
      'Today: pages 13–34 · 22 left',
      {},
      {timeout: 5000},
    ),
  ).toBeOnTheScreen();
});

test('Mark as read, where the portion ends, completes it', async () => {
  await launchReader('2:141', await createPhoneWithPlan('2:141'));
  await pressElement(screen.getByText('Mark as read'));
  await pressBack();
  expect(getKhatmCard()).toHaveTextContent(/2:142Today: pages 1–21 · done/);
});

test('Move my khatm here starts a khatm', async () => {
  await launchReader('2:255');
  await act(async () => fireEvent(getVerseRow('2:255'), 'longPress'));
  await pressElement(screen.findByText('Move my khatm here'));
  await pressBack();
  expect(getKhatmCard()).toHaveTextContent(/2:255/);
});

describe('after reading on until 114:6 is in view', () => {
  let app;
  beforeEach(async () => {
    const phone = await createPhoneAfter(({moveKhatm}) => moveKhatm('113:1'));
    app = await launchReader('113:1', phone);
    await app.reader.scrollToVerse('114:5');
  });

  test('the card shows the date', async () => {
    await pressBack();
    expect(getKhatmCard()).toHaveTextContent(/Finished 7 Jan 2027/);
  });

  test('the card starts another', async () => {
    await pressBack();
    await pressElement(getKhatmCard());
    expect(await getOpenedVerse()).toBe('1:1');
    expect(app.services.khatm.get().verseId).toBe(1);
  });
});

test('the end of the text offers no restart of a khatm in progress', async () => {
  await launchReader(
    '114:6',
    await createPhoneAfter(({read}) => read('1:1', '2:25')),
  );
  await pressElement(screen.getByText('Continue my khatm at 2:25'));
  expect(await getOpenedVerse()).toBe('2:25');
});
