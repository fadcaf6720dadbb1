import type {ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {ArabicText} from '../../components/ArabicText';
import {surahFacts} from '../../components/quran/labels';
import {hasBasmalaHeading} from '../../domain/quran/structure';
import {BASMALAS} from '../../domain/quran/verseText';
import {themedStyles} from '../../hooks/themedStyles';
import {i18n} from '../../locales';
import {scriptFonts, space} from '../../theme';
import type {Surah} from '../../types/quran';
import {useReader} from './ReaderContext';
import {MIN_BAND_ASPECT_RATIO, SurahBand} from './SurahBand';

const BAND_HEIGHT = 48;

export function SurahHeading({surah}: {surah: Surah}): ReactElement {
  const {script, arabicSize, fontScale, width} = useReader();
  const styles = useStyles();
  const maxBandHeight = (width - 2 * space.m) / MIN_BAND_ASPECT_RATIO;
  return (
    <View testID={`surah-heading-${surah.number}`} style={styles.heading}>
      <SurahBand
        surah={surah}
        height={Math.floor(Math.min(BAND_HEIGHT * fontScale, maxBandHeight))}
      />
      <Text allowFontScaling={false} style={styles.name}>
        {surah.meaning === surah.nameEn
          ? surah.nameEn
          : `${surah.nameEn} · ${surah.meaning}`}
      </Text>
      <Text allowFontScaling={false} style={styles.facts}>
        {surahFacts(i18n.t, surah)}
      </Text>
      {hasBasmalaHeading(surah) && (
        <ArabicText
          testID="basmala"
          font={scriptFonts[script]}
          size={arabicSize}
          align="center"
          style={styles.basmala}
        >
          {BASMALAS[script]}
        </ArabicText>
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors, scaledType}) =>
  StyleSheet.create({
    heading: {paddingTop: space.xs},
    name: {
      ...scaledType.smallStrong,
      marginTop: space.s,
      color: colors.heading,
      textAlign: 'center',
    },
    facts: {...scaledType.caption, color: colors.muted, textAlign: 'center'},
    basmala: {marginTop: space.s},
  }),
);
