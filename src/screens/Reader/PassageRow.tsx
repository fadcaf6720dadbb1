import {createContext, Fragment, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ArabicText} from '../../components/ArabicText';
import {useRequired} from '../../contexts/required';
import {
  versesOfPassage,
  versesOnLines,
  type PassageLine,
  type TextLine,
} from '../../domain/quran/passages';
import {
  citationOf,
  isSajdah,
  juzOf,
  LAST_VERSE,
  pageOf,
  startsJuz,
  startsPage,
  surahOf,
} from '../../domain/quran/structure';
import {themedStyles} from '../../hooks/themedStyles';
import {useVerses} from '../../hooks/useVerses';
import {column, space} from '../../theme';
import {FlowingVerse} from './FlowingVerse';
import {Marker} from './Marker';
import {useReader} from './ReaderContext';
import {SurahHeading} from './SurahHeading';

/** Takes a passage's lines, placed from the top of its row. */
export type ReportLines = (passage: number, lines: PassageLine[]) => void;

export const PassageLinesContext = createContext<ReportLines | null>(null);

interface TextLayout {
  top?: number;
  lines?: TextLine[];
}

export function PassageRow({row: passage}: {row: number}): ReactElement | null {
  const {t} = useTranslation();
  const {arabicSize} = useReader();
  const reportLines = useRequired(PassageLinesContext);
  const styles = useStyles();
  const layout = useRef<TextLayout>({});
  const {first, last} = versesOfPassage(passage);
  const verses = useVerses(first, last);
  if (!verses) {
    return null;
  }

  // The text's place and its lines arrive as two events, in either order.
  const measured = (part: TextLayout): void => {
    const {top, lines} = Object.assign(layout.current, part);
    if (top !== undefined && lines) {
      const placed = lines.map(({text, y, height}) => ({
        text,
        y: top + y,
        height,
      }));
      reportLines(passage, versesOnLines(first, placed));
    }
  };

  const surah = surahOf(first);
  const juzStart = verses.find(({id}) => startsJuz(id))?.id;
  const sajdah = verses.find(({id}) => isSajdah(id))?.id;
  return (
    <View testID={`passage-${passage}`} style={styles.row}>
      {juzStart !== undefined && (
        <View style={styles.centred}>
          <Marker kind="juz">{`${t('quran.juz', {number: juzOf(juzStart)})} · ${citationOf(juzStart)}`}</Marker>
        </View>
      )}
      {surah.firstVerse === first && <SurahHeading surah={surah} />}
      <ArabicText
        testID="passage-text"
        font="quran"
        size={arabicSize}
        align="center"
        onLayout={({nativeEvent}) => measured({top: nativeEvent.layout.y})}
        onTextLayout={({nativeEvent}) => measured({lines: nativeEvent.lines})}
      >
        {verses.map(verse => (
          <Fragment key={verse.id}>
            {verse.id > first && ' '}
            <FlowingVerse verse={verse} />
          </Fragment>
        ))}
      </ArabicText>
      {sajdah !== undefined && (
        <View style={styles.centred}>
          <Marker kind="sajdah">{`${t('quran.sajdah')} · ${citationOf(sajdah)}`}</Marker>
        </View>
      )}
      {(last === LAST_VERSE || startsPage(last + 1)) && (
        <View style={styles.centred}>
          <View style={styles.rule} />
          <Marker kind="page">{t('quran.page', {number: pageOf(last)})}</Marker>
          <View style={styles.rule} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    row: {
      ...column,
      gap: space.s,
      paddingHorizontal: space.m,
      paddingVertical: space.s,
    },
    centred: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
    },
    rule: {flex: 1, height: 1, backgroundColor: colors.softBorder},
  }),
);
