import type {ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {themedStyles} from '../../hooks/themedStyles';
import {i18n} from '../../locales';
import {fonts} from '../../theme';
import type {Surah} from '../../types/quran';

/** In a 160 by 40 view box: a panel with ogee ends, and a diamond beyond each tip. */
const CARTOUCHE_PATH =
  'M30 5H130C137 5 139 9 140 12C145 12 146 17 151 20C146 23 145 28 140 28C139 31 137 35 130 35' +
  'H30C23 35 21 31 20 28C15 28 14 23 9 20C14 17 15 12 20 12C21 9 23 5 30 5Z' +
  'M1 20l4-3 4 3-4 3zM151 20l4-3 4 3-4 3z';
const CARTOUCHE_ASPECT_RATIO = 4;

/** In a 24 by 24 view box: two interlaced squares around a circle. */
const STAR_PATH =
  'M12 1l11 11-11 11L1 12zM4.2 4.2h15.6v15.6H4.2zM9 12a3 3 0 1 1 6 0a3 3 0 1 1-6 0z';

/** Fractions of the band's height. */
const STAR_SIZE = 0.5;
const STAR_INSET = 0.2;
const TITLE_SIZE = 0.46;

/** The narrowest band that holds the cartouche and both stars. */
export const MIN_BAND_ASPECT_RATIO = 5.5;

const BORDER_WIDTH = 1;

function Star({size}: {size: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={STAR_PATH} fill={colors.page} stroke={colors.ornament} />
    </Svg>
  );
}

interface Props {
  surah: Surah;
  /** Points. The band fills its parent's width, which must be at least `MIN_BAND_ASPECT_RATIO` times `height`. */
  height: number;
}

/** A surah's Arabic title in an ornamental frame. Its size does not follow the system text size. */
export function SurahBand({surah, height}: Props): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View
      accessible
      role="heading"
      aria-label={i18n.t('quran.surahNamed', {name: surah.nameEn})}
      style={[styles.band, {height, paddingHorizontal: height * STAR_INSET}]}
    >
      <Star size={height * STAR_SIZE} />
      <View style={styles.rule} />
      <Svg
        aria-hidden
        width={height * CARTOUCHE_ASPECT_RATIO}
        height={height}
        viewBox="0 0 160 40"
      >
        <Path
          d={CARTOUCHE_PATH}
          fill={colors.page}
          stroke={colors.ornament}
          strokeWidth={0.9}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.rule} />
      <Star size={height * STAR_SIZE} />
      <View style={styles.titleBox}>
        <Text
          allowFontScaling={false}
          style={[
            styles.title,
            {
              fontSize: Math.round(height * TITLE_SIZE),
              lineHeight: Math.floor(height) - 2 * BORDER_WIDTH,
            },
          ]}
        >
          {i18n.t('quran.surahInArabic', {name: surah.nameAr})}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    band: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: BORDER_WIDTH,
      borderColor: colors.ornament,
      backgroundColor: colors.ornamentFill,
    },
    rule: {flex: 1, height: 1, backgroundColor: colors.ornament},
    titleBox: {position: 'absolute', top: 0, right: 0, left: 0},
    title: {
      fontFamily: fonts.arabic,
      color: colors.text,
      textAlign: 'center',
      writingDirection: 'rtl',
    },
  }),
);
