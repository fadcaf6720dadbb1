import {screen, within} from '@testing-library/react-native';
import {citationOf} from '../../src/domain/quran/structure';
import {parseCitation} from '../quran/support/citations';
import {pressBack} from '../quran/support/navigation';
import {layOutReader} from '../quran/support/readerLayout';
import {enterText, pressElement} from '../support/interactions';

const pressText = (text: string | RegExp) =>
  pressElement(screen.findByText(text));
const pressTestId = (testId: string) =>
  pressElement(screen.findByTestId(testId));
const getText = (element): string => element.children.join('');

export async function completeOnboarding() {
  await pressText('Get started');
  await pressText('Use my location');
  await pressText('Continue');
  await pressText('Allow notifications');
  await screen.findByTestId('time-fajr');
}

export async function addRamadanReminder({title, anchor, direction, minutes}) {
  await pressTestId('open-reminders');
  await pressText('Add reminder');
  await enterText(screen.getByTestId('reminder-title'), title);
  await pressText(anchor);
  await pressText(direction);
  await enterText(screen.getByTestId('offset-minutes'), minutes);
  await pressText('Ramadan days only');
  await pressText('Save');
  await screen.findByText(title);
  await pressBack();
}

export const acceptNewLocation = () => pressText('Update location');

/** Returns the HH:mm times on the Today tab. `suhoor` and `iftar` are undefined without the fast card. */
export function readTodayTimes() {
  const readTime = (testId: string) =>
    screen.queryByTestId(testId)?.children.join('');
  return {
    fajr: readTime('time-fajr'),
    dhuhr: readTime('time-dhuhr'),
    asr: readTime('time-asr'),
    maghrib: readTime('time-maghrib'),
    isha: readTime('time-isha'),
    suhoor: readTime('fast-suhoor'),
    iftar: readTime('fast-iftar'),
  };
}

export const openRamadanTab = () => pressTestId('tab-ramadan');

export async function readCalendarRow(dayNumber: number) {
  const row = within(await screen.findByTestId(`calendar-day-${dayNumber}`));
  return {
    suhoor: getText(row.getByTestId('calendar-suhoor')),
    iftar: getText(row.getByTestId('calendar-iftar')),
  };
}

export const logFast = (dayNumber: number) =>
  pressElement(screen.findByLabelText(`Fasted on day ${dayNumber}`));

/** Reads `verseCount` verses from the read-through, or else from surah 1, and returns the first citation. */
export async function readVerses(verseCount: number) {
  await pressTestId('tab-quran');
  await pressElement(
    screen.queryByText(/^Read-through/) ?? screen.getByTestId('surah-1'),
  );
  const reader = await layOutReader();
  const startCitation = reader.getTopVerse() as string;
  await reader.scrollToVerse(
    citationOf(parseCitation(startCitation) + verseCount),
  );
  await pressBack();
  return startCitation;
}

export async function lookUpSurah(surah: number) {
  await enterText(screen.getByTestId('quran-search'), `surah ${surah}`);
  await pressTestId(`result-surah-${surah}`);
  await screen.findByTestId(`verse-${surah}-1`);
}
