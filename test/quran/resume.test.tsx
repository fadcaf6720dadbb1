import {act, screen} from '@testing-library/react-native';
import {citationOf} from '../../src/domain/quran/structure';
import {pressElement, waitForTimeout} from '../support/interactions';
import {createPhone, IN_LONDON} from '../support/phone';
import {parseCitation} from './support/citations';
import {
  continueReading,
  launchQuranTab,
  launchReader,
  pressBack,
} from './support/navigation';
import {layOutReader} from './support/readerLayout';

const SAVE_DEADLINE_MS = 500;

const getStoredCitations = phone =>
  JSON.parse(phone.disk.records.get('reading')).places.map(({verse}) =>
    citationOf(verse),
  );

/** Stores one reading place for each `[first, last]` range, the last range being the most recent. */
async function createPhoneWithPlaces(...ranges: [string, string][]) {
  const phone = createPhone();
  const {readingPlaces} = (await phone.start()).services;
  for (const [first, last] of ranges) {
    readingPlaces.readOn(
      readingPlaces.jump(parseCitation(first)),
      parseCitation(last),
    );
  }
  await phone.saved();
  return phone;
}

test('Continue reading is absent before the first reading', async () => {
  await launchQuranTab();
  expect(screen.queryByTestId('continue-reading')).toBeNull();
});

test('R1: the position survives a kill 500 ms after scrolling', async () => {
  const {phone, reader} = await launchReader('2:253');
  await reader.scrollToVerse('2:255');
  await waitForTimeout(SAVE_DEADLINE_MS);

  await launchQuranTab(phone);
  expect((await continueReading()).getTopVerse()).toBe('2:255');
});

test('R2: five resumes all open at 78:6', async () => {
  const {reader} = await launchReader('78:1');
  await reader.scrollToVerse('78:6');
  for (let resumeCount = 0; resumeCount < 5; resumeCount += 1) {
    await pressBack();
    expect((await continueReading()).getTopVerse()).toBe('78:6');
  }
});

test.each([{showTranslation: false}, {arabicSize: 40}])(
  'R3: the position is kept after the setting change %j',
  async change => {
    const {phone, reader, services} = await launchReader('2:198');
    await reader.scrollToVerse('2:200');
    await reader.scrollBy(200);

    await act(() => services.settings.update(change));

    expect((await layOutReader()).getTopVerse()).toBe('2:200');
    await pressBack();
    expect(getStoredCitations(phone)).toEqual(['2:200']);
  },
);

test.each(['2:282', '26:200', '2:286', '114:6'])(
  'R4: a cold start at the largest size opens %s at the top',
  async citation => {
    const phone = createPhone({
      settings: {...IN_LONDON, arabicSize: 48, translationSize: 28},
    });
    const {reader} = await launchReader(citation, phone);
    expect(reader.getTopVerse()).toBe(citation);
  },
);

test('a verse taller than the viewport remains the position while it is scrolled', async () => {
  const {phone, reader} = await launchReader('2:282');
  await reader.scrollBy(1200);
  expect(reader.getTopVerse()).toBe('2:282+1200');
  await pressBack();
  expect(getStoredCitations(phone)).toEqual(['2:282']);
});

test('backgrounding saves the position immediately', async () => {
  const {phone, reader} = await launchReader('2:281');
  await reader.scrollToVerse('2:282');
  await act(async () => phone.lifecycle.background());
  expect(getStoredCitations(phone)).toEqual(['2:282']);
});

test('R8: a jump inside the reader keeps the previous position', async () => {
  const {phone, reader, navigate} = await launchReader('4:20');
  await reader.scrollToVerse('4:23');
  await navigate('Reader', {verse: parseCitation('36:1')});
  await (await layOutReader()).scrollToVerse('36:3');
  await pressBack();
  expect(getStoredCitations(phone)).toEqual(['36:3', '4:23']);
});

describe('with a read-through at 4:23 and a later lookup', () => {
  let phone;
  beforeEach(async () => {
    phone = await createPhoneWithPlaces(['1:1', '4:23'], ['36:1', '36:3']);
    await launchQuranTab(phone);
  });

  test('the read-through row shows its progress and juz', () => {
    expect(screen.getByTestId('reading-place')).toHaveTextContent(
      /13%.*4:23Read-through · Juz 4/,
    );
  });

  test('R8: one tap opens the read-through', async () => {
    await pressElement(screen.getByTestId('reading-place'));
    expect((await layOutReader()).getTopVerse()).toBe('4:23');
  });

  test('Remove deletes the place', async () => {
    await pressElement(screen.getByLabelText('Remove place 4:23'));
    expect(getStoredCitations(phone)).toEqual(['36:3']);
  });

  test('Undo restores a removed place', async () => {
    await pressElement(screen.getByLabelText('Remove place 4:23'));
    await pressElement(screen.findByText('Undo'));
    expect(getStoredCitations(phone)).toEqual(['36:3', '4:23']);
  });
});

describe('with a read-through at 114:6', () => {
  beforeEach(async () => {
    await launchQuranTab(await createPhoneWithPlaces(['1:1', '114:6']));
  });

  test('Begin again on the Quran tab opens 1:1', async () => {
    await pressElement(screen.getByText('Begin again'));
    expect((await layOutReader()).getTopVerse()).toBe('1:1');
  });

  test('Begin again in the reader opens 1:1', async () => {
    await continueReading();
    await pressElement(screen.getByText('Begin again'));
    expect((await layOutReader()).getTopVerse()).toBe('1:1');
  });
});
