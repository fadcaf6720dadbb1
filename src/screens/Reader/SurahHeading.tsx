import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ArabicText} from '../../components/ArabicText';
import {surahFacts} from '../../components/quran/labels';
import {hasBasmalaHeading} from '../../domain/quran/structure';
import {BASMALA} from '../../domain/quran/verseText';
import {themedStyles} from '../../hooks/themedStyles';
import {radius, space} from '../../theme';
import type {Surah} from '../../types/quran';
import {useReader} from './ReaderContext';

export function SurahHeading({surah}: {surah: Surah}): ReactElement {
  const {t} = useTranslation();
  const {arabicSize, translation} = useReader();
  const styles = useStyles();
  return (
    <View testID={`surah-heading-${surah.number}`} style={styles.heading}>
      <View style={styles.plate}>
        <View style={styles.frame}>
          <ArabicText size={26} color="heading" align="center">
            {t('quran.surahInArabic', {name: surah.nameAr})}
          </ArabicText>
          <AppText variant="strong" color="heading" align="center">
            {surah.meaning === surah.nameEn
              ? surah.nameEn
              : `${surah.nameEn} · ${surah.meaning}`}
          </AppText>
          <AppText variant="caption" color="muted" align="center">
            {surahFacts(t, surah)}
          </AppText>
        </View>
      </View>
      {translation && (
        <AppText variant="caption" color="muted" align="center">
          {t(`quran.translations.${translation}.credit`)}
        </AppText>
      )}
      {hasBasmalaHeading(surah) && (
        <ArabicText
          testID="basmala"
          font="quran"
          size={arabicSize}
          align="center"
        >
          {BASMALA}
        </ArabicText>
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    heading: {gap: space.s},
    plate: {
      padding: space.xs,
      borderRadius: radius.card,
      backgroundColor: colors.tint,
    },
    frame: {
      gap: 2,
      paddingHorizontal: space.m,
      paddingTop: space.xs,
      paddingBottom: space.m,
      borderRadius: radius.l,
      borderWidth: 1,
      borderColor: colors.artwork,
    },
  }),
);
