import {NavigationContainer} from '@react-navigation/native';
import {renderAsync, screen} from '@testing-library/react-native';
import {Suspense} from 'react';
import {Text} from 'react-native';
import {QuranList} from '../../src/components/quran/QuranList';
import {SURAHS} from '../../src/domain/quran/structure';

const NEVER_RESOLVED = new Promise<null>(() => {});

/** React discards the render of a suspended component's siblings. */
function Suspended(): null {
  throw NEVER_RESOLVED;
}

const List = ({surahs, isDiscarded = false}) => (
  <Suspense>
    <QuranList
      data={surahs}
      renderItem={({item}) => <Text>{item.nameEn}</Text>}
    />
    {isDiscarded && <Suspended />}
  </Suspense>
);

test('a discarded render with more rows does not break the next render', async () => {
  const firstSurah = SURAHS.slice(0, 1);
  await renderAsync(<List surahs={firstSurah} />, {
    wrapper: NavigationContainer,
  });
  await screen.rerenderAsync(<List surahs={SURAHS} isDiscarded />);
  await screen.rerenderAsync(<List surahs={firstSurah} />);
  expect(screen.getByText('Al-Fatihah')).toBeOnTheScreen();
});
