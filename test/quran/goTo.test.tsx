import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {citationOf} from '../../src/domain/quran/structure';
import {pressElement} from '../support/interactions';
import {launchPageView} from './support/pageView';

const layOutLists = () =>
  act(async () =>
    screen.getAllByTestId('go-to-list').forEach(list =>
      fireEvent(list, 'layout', {
        nativeEvent: {layout: {width: 390, height: 600}},
      }),
    ),
  );

async function openGoTo(citation: string, tabName: string) {
  const {services} = await launchPageView(citation);
  await pressElement(screen.getByTestId('go-to'));
  await pressElement(screen.getByRole('tab', {name: tabName}));
  await layOutLists();
  const expectPosition = (expectedCitation: string) =>
    waitFor(() =>
      expect(
        citationOf(services.readingHistory.get().lastPosition.verseId),
      ).toBe(expectedCitation),
    );
  return {expectPosition};
}

test.each([
  ['2:255', 'Verse', 'Al-Baqarah 2:255'],
  ['2:255', 'Page', 'Page 42'],
  ['2:255', 'Juz and hizb', 'Hizb 5, Al-Baqarah 2:253'],
  ['114:6', 'Page', 'Page 604'],
])(
  'from %s, the %s tab opens with "%s" selected',
  async (citation, tabName, expectedName) => {
    await openGoTo(citation, tabName);
    expect(screen.getByRole('button', {selected: true})).toHaveAccessibleName(
      expectedName,
    );
  },
);

test.each([
  ['Verse', 'Al-Baqarah 2:256', '2:256'],
  ['Page', 'Page 50', '3:1'],
  ['Juz and hizb', /^Juz 4/, '3:93'],
  ['Juz and hizb', /^Hizb 6,/, '3:15'],
  ['Juz and hizb', /^¾ Hizb 5,/, '2:283'],
])('in the %s tab, %s opens %s', async (tabName, name, expectedCitation) => {
  const {expectPosition} = await openGoTo('2:255', tabName);
  await pressElement(screen.getByRole('button', {name}));
  await expectPosition(expectedCitation);
});

test('selecting another surah offers its verses', async () => {
  await openGoTo('2:255', 'Verse');
  await pressElement(screen.getByRole('radio', {name: '1. Al-Fatihah'}));
  await layOutLists();
  expect(screen.getAllByRole('button', {name: /^Al-Fatihah 1:/})).toHaveLength(
    7,
  );
});
