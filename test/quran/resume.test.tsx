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

const getStoredCitation = phone =>
  citationOf(
    JSON.parse(phone.disk.records.get('reading')).lastPosition.verseId,
  );

test('Continue reading is absent before the first reading', async () => {
  await launchQuranTab();
  expect(screen.queryByTestId('continue-reading')).toBeNull();
});

test('the position survives a kill 500 ms after scrolling', async () => {
  const {phone, reader} = await launchReader('2:253');
  await reader.scrollToVerse('2:255');
  await waitForTimeout(SAVE_DEADLINE_MS);

  await launchQuranTab(phone);
  expect((await continueReading()).getTopVerse()).toBe('2:255');
});

test('five resumes all open at 78:6', async () => {
  const {reader} = await launchReader('78:1');
  await reader.scrollToVerse('78:6');
  for (let resumeCount = 0; resumeCount < 5; resumeCount += 1) {
    await pressBack();
    expect((await continueReading()).getTopVerse()).toBe('78:6');
  }
});

test.each([{showTranslation: false}, {arabicSize: 40}])(
  'the position is kept after the setting change %j',
  async change => {
    const {phone, reader, services} = await launchReader('2:198');
    await reader.scrollToVerse('2:200');
    await reader.scrollBy(200);

    await act(() => services.settings.update(change));

    expect((await layOutReader()).getTopVerse()).toBe('2:200');
    await pressBack();
    expect(getStoredCitation(phone)).toBe('2:200');
  },
);

test.each(['2:282', '26:200', '2:286', '114:6'])(
  'a cold start at the largest size opens %s at the top',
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
  expect(getStoredCitation(phone)).toBe('2:282');
});

test('backgrounding saves the position immediately', async () => {
  const {phone, reader} = await launchReader('2:281');
  await reader.scrollToVerse('2:282');
  await act(async () => phone.lifecycle.background());
  expect(getStoredCitation(phone)).toBe('2:282');
});

test('after a jump inside the reader, the previous position is one tap away', async () => {
  const {phone, reader, navigate} = await launchReader('4:20');
  await reader.scrollToVerse('4:23');
  await navigate('Reader', {verse: parseCitation('36:1')});
  await (await layOutReader()).scrollToVerse('36:3');
  await pressBack();
  expect(getStoredCitation(phone)).toBe('36:3');

  await launchQuranTab(phone);
  await pressElement(screen.getByText(/ 4:23$/));
  expect((await layOutReader()).getTopVerse()).toBe('4:23');
});
