import {act, screen, within} from '@testing-library/react-native';
import {endOfDivision, PAGE_STARTS} from '../../src/domain/quran/structure';
import {pressBack} from '../quran/support/navigation';
import {
  enterText,
  pressElement,
  pressTestId,
  pressText,
} from '../support/interactions';

const PAGE_READING_TIME_MS = 30_000;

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

export const confirmThirtiethFast = () => pressText('A fast');

export async function saveBackup() {
  await pressTestId('tab-today');
  await pressTestId('open-settings');
  await pressText('Save a backup');
  await screen.findByText('Backup saved');
}

export async function restoreBackupFromWelcome() {
  await pressText('Restore a backup');
  await pressText('Restore');
  await screen.findByText('Backup restored');
}

/** Returns the pages that Today's khatm row names, or undefined without the row. */
export function readPortionPages() {
  const text = screen.queryByText(/^Today: pages/);
  return text ? getText(text).match(/\d+/g).slice(0, 2).map(Number) : undefined;
}

/** Reports each page to a sitting as the page view does. Rendering all 604 would take minutes. */
export const readPages = (phone, {readingHistory}, [firstPage, lastPage]) =>
  act(async () => {
    const sitting = readingHistory.createSitting({
      verseId: PAGE_STARTS[firstPage - 1],
    });
    // Turning past the last page is what completes it.
    for (
      let page = firstPage;
      page <= Math.min(lastPage + 1, PAGE_STARTS.length);
      page++
    ) {
      const first = PAGE_STARTS[page - 1];
      sitting.reportPosition(first);
      sitting.reportVisibleVerses({
        first,
        last: endOfDivision(PAGE_STARTS, page),
      });
      phone.clock.set(phone.clock.now() + PAGE_READING_TIME_MS);
    }
    sitting.save();
  });

export async function lookUpSurah(surah: number) {
  await pressTestId('tab-quran');
  await enterText(screen.getByTestId('quran-search'), `surah ${surah}`);
  await pressTestId(`result-surah-${surah}`);
  await screen.findByTestId(`verse-${surah}-1`);
  await pressBack();
}
