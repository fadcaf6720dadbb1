import {
  createContext,
  Fragment,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {ArabicText} from '../../components/ArabicText';
import {useRequired} from '../../contexts/required';
import {versesOfPassage} from '../../domain/quran/passages';
import {
  citationOf,
  isSajdah,
  LAST_VERSE,
  pageOf,
  startsPage,
  startsQuarter,
  surahOf,
} from '../../domain/quran/structure';
import {
  findVerseBounds,
  type TextLine,
  type VerseBounds,
} from '../../domain/quran/verseBounds';
import {formatVerseText} from '../../domain/quran/verseText';
import {themedStyles} from '../../hooks/themedStyles';
import {i18n} from '../../locales';
import {createStore} from '../../services/store';
import {column, scriptFonts, space} from '../../theme';
import {AccessiblePassage} from './AccessiblePassage';
import {FlowingVerse} from './FlowingVerse';
import {DivisionMarkers, Marker} from './Marker';
import {PortionEnd} from './PortionEnd';
import {useReader} from './ReaderContext';
import {SurahHeading} from './SurahHeading';
import {useVerseContents} from './verseContent';

/** Takes the bounds of a passage's verses, measured from the top of its row. */
export type ReportBounds = (passage: number, bounds: VerseBounds[]) => void;

export const ReportBoundsContext = createContext<ReportBounds | null>(null);

interface Measurement {
  top?: number;
  lines?: TextLine[];
}

export function PassageRow({row: passage}: {row: number}): ReactElement | null {
  const {t} = i18n;
  const reader = useReader();
  const reportBounds = useRequired(ReportBoundsContext);
  const styles = useStyles();
  const measurement = useRef<Measurement>({});
  // A store, so that measuring the text does not render it again.
  const [verseBounds] = useState(() => createStore<VerseBounds[]>([]));
  const {first, last} = versesOfPassage(passage);
  const contents = useVerseContents(reader, first, last);
  if (!contents) {
    return null;
  }
  const texts = contents.map(({arabic}) =>
    formatVerseText(arabic.id, arabic.text, reader.script),
  );

  // The text's position and its lines arrive as two events, in either order.
  const updateMeasurement = (update: Measurement): void => {
    const {top, lines} = Object.assign(measurement.current, update);
    if (top !== undefined && lines?.length) {
      const rowLines = lines.map(({text, y, height}) => ({
        text,
        y: top + y,
        height,
      }));
      verseBounds.set(findVerseBounds(first, texts, rowLines));
      reportBounds(passage, verseBounds.get());
    }
  };

  const surah = surahOf(first);
  return (
    <>
      <View testID={`passage-${passage}`} style={styles.row}>
        {startsQuarter(first) && (
          <View style={styles.markers}>
            <DivisionMarkers verseId={first} />
          </View>
        )}
        {surah.firstVerse === first && <SurahHeading surah={surah} />}
        <AccessiblePassage contents={contents} verseBounds={verseBounds} />
        <ArabicText
          aria-hidden
          testID="passage-text"
          font={scriptFonts[reader.script]}
          size={reader.arabicSize}
          align="center"
          onLayout={({nativeEvent}) =>
            updateMeasurement({top: nativeEvent.layout.y})
          }
          onTextLayout={({nativeEvent}) =>
            updateMeasurement({lines: nativeEvent.lines})
          }
        >
          {texts.map((text, index) => (
            <Fragment key={index}>
              {index > 0 && ' '}
              <FlowingVerse verseId={first + index} text={text} />
            </Fragment>
          ))}
        </ArabicText>
        {isSajdah(last) && (
          <View style={styles.markers}>
            <Marker kind="sajdah">{`${t('quran.sajdah')} · ${citationOf(last)}`}</Marker>
          </View>
        )}
        {(last === LAST_VERSE || startsPage(last + 1)) && (
          <View style={styles.markers}>
            <View style={styles.rule} />
            <Marker kind="page">
              {t('quran.page', {number: pageOf(last)})}
            </Marker>
            <View style={styles.rule} />
          </View>
        )}
      </View>
      <PortionEnd verseId={last} />
    </>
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
    markers: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xs,
    },
    rule: {flex: 1, height: 1, backgroundColor: colors.softBorder},
  }),
);
