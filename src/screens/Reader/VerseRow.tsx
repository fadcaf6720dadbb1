import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {verseTestId} from '../../components/quran/labels';
import {startsPage, surahOf} from '../../domain/quran/structure';
import {column, space} from '../../theme';
import type {VerseId} from '../../types/quran';
import {PressableVerse} from './PressableVerse';
import {useReader} from './ReaderContext';
import {SurahHeading} from './SurahHeading';
import {useVerseContents} from './verseContent';
import {VerseFooter} from './VerseFooter';

export function VerseRow({row: verseId}: {row: VerseId}): ReactElement | null {
  const content = useVerseContents(useReader(), verseId)?.[0];
  if (!content) {
    return null;
  }
  const surah = surahOf(verseId);
  const endsSurah = verseId === surah.firstVerse + surah.ayahCount - 1;
  const testID = verseTestId('verse', verseId);
  return (
    <>
      {verseId === surah.firstVerse ? (
        <View testID={testID}>
          <View style={styles.heading}>
            <SurahHeading surah={surah} />
          </View>
          <PressableVerse content={content} />
        </View>
      ) : (
        <PressableVerse testID={testID} content={content} />
      )}
      {(endsSurah || startsPage(verseId + 1)) && (
        <VerseFooter verseId={verseId} endsSurah={endsSurah} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {...column, paddingTop: space.s, paddingHorizontal: space.m},
});
