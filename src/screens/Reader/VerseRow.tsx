import type {ReactElement} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {ArabicText} from '../../components/ArabicText';
import {Icon} from '../../components/Icon';
import {useServices} from '../../contexts/ServicesContext';
import {
  isSajdah,
  juzOf,
  pageOf,
  referenceOf,
  startsJuz,
  startsPage,
  surahOf,
} from '../../domain/quran/structure';
import {withOrnament} from '../../domain/quran/verseText';
import {themedStyles} from '../../hooks/themedStyles';
import {useStorePart} from '../../hooks/useStore';
import {useVerses} from '../../hooks/useVerses';
import {i18n} from '../../locales';
import {column, space} from '../../theme';
import type {VerseId} from '../../types/quran';
import {Marker} from './Marker';
import {useReader} from './ReaderContext';
import {SurahHeading} from './SurahHeading';
import {TranslationText} from './TranslationText';

// Translated once, to keep i18next calls out of each row's render.
const ACCESSIBILITY_HINT = i18n.t('quran.reader.verseHint');
const ACCESSIBILITY_ACTIONS = [
  {name: 'copy', label: i18n.t('quran.send.copy')},
  {name: 'share', label: i18n.t('quran.send.share')},
];

export function VerseRow({row: id}: {row: VerseId}): ReactElement | null {
  const {t} = i18n;
  const {bookmarks, sendVerse} = useServices();
  const {arabicSize, translationSize, translation, getGestures} = useReader();
  const styles = useStyles();
  const marked = useStorePart(bookmarks, marks => marks?.has(id));
  const verse = useVerses(id)?.[0];
  if (!verse) {
    return null;
  }
  const {surah, ayah} = referenceOf(id);
  return (
    <Pressable
      testID={`verse-${surah}-${ayah}`}
      role="button"
      accessibilityHint={ACCESSIBILITY_HINT}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({nativeEvent: {actionName}}) =>
        sendVerse(actionName === 'copy' ? 'copy' : 'share', verse)
      }
      style={({pressed}) => [
        styles.row,
        marked && styles.marked,
        pressed && styles.pressed,
      ]}
      {...getGestures(verse.id)}
    >
      {ayah === 1 && <SurahHeading surah={surahOf(id)} />}
      <View style={styles.labels}>
        <Text style={styles.citation}>{`${surah}:${ayah}`}</Text>
        {startsJuz(id) && (
          <Marker kind="juz">{t('quran.juz', {number: juzOf(id)})}</Marker>
        )}
        {startsPage(id) && (
          <Marker kind="page">{t('quran.page', {number: pageOf(id)})}</Marker>
        )}
        {isSajdah(id) && <Marker kind="sajdah">{t('quran.sajdah')}</Marker>}
        {marked && (
          <View
            testID="bookmark-mark"
            role="img"
            aria-label={t('quran.bookmarks.marked')}
            style={styles.mark}
          >
            <Icon name="bookmark" />
          </View>
        )}
      </View>
      <ArabicText font="quran" size={arabicSize}>
        {withOrnament(verse)}
      </ArabicText>
      {translation && (
        <TranslationText size={translationSize}>
          {verse[translation]}
        </TranslationText>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles(({colors, type}) =>
  StyleSheet.create({
    row: {
      ...column,
      gap: space.s,
      padding: space.m,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    marked: {backgroundColor: colors.soft},
    pressed: {backgroundColor: colors.pressed},
    labels: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: space.xs,
      paddingRight: space.l,
    },
    citation: {...type.captionStrong, padding: space.xs, color: colors.primary},
    // Out of the flow, so that marking a verse never changes its height.
    mark: {position: 'absolute', top: 0, right: 0},
  }),
);
