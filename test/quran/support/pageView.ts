import {act, fireEvent, screen} from '@testing-library/react-native';
import {PAGE_COUNT, pageOf} from '../../../src/domain/quran/structure';
import {createPhone, IN_LONDON} from '../../support/phone';
import {parseCitation} from './citations';

/** A 1,080-pixel screen at a density of 2.625, whose width in points is fractional. */
export const PORTRAIT = {width: 1080 / 2.625, height: 780};
export const LANDSCAPE = {width: 800, height: 320};

export const layOutPageView = (layout = PORTRAIT) =>
  act(async () =>
    fireEvent(screen.getByTestId('mushaf'), 'layout', {nativeEvent: {layout}}),
  );

/** Scrolls the pager to `page`, which is fractional in the middle of a turn. */
export const scrollToPage = (page: number, layoutMeasurement = PORTRAIT) =>
  act(async () =>
    fireEvent.scroll(screen.getByTestId('mushaf-pager'), {
      nativeEvent: {
        layoutMeasurement,
        contentOffset: {x: (PAGE_COUNT - page) * layoutMeasurement.width, y: 0},
      },
    }),
  );

export async function launchPageView(
  citation: string,
  {settings = {}, layout = PORTRAIT} = {},
) {
  const phone = createPhone({
    settings: {...IN_LONDON, readerView: 'pages', ...settings},
  });
  const {services, navigate} = await phone.launch();
  const verseId = parseCitation(citation);
  await navigate('Reader', {verse: verseId});
  await layOutPageView(layout);
  await screen.findByTestId(`mushaf-page-${pageOf(verseId)}`);

  /** Turns to `page` after `readingTimeMs` on the current one. */
  async function turnToPage(page: number, readingTimeMs = 60_000) {
    await act(async () => phone.clock.set(phone.clock.now() + readingTimeMs));
    await scrollToPage(page);
    await screen.findByTestId(`mushaf-page-${page}`);
  }

  /** Leaves the reader, and returns the reading history that it saved. */
  async function leaveReader() {
    await act(async () => fireEvent.press(screen.getByLabelText('Back')));
    await phone.saved();
    return services.readingHistory.get();
  }

  return {phone, services, turnToPage, leaveReader};
}
