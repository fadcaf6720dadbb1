import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {verseTitle} from '../../components/quran/labels';
import {useOpenReader} from '../../components/quran/useOpenReader';
import {Tappable} from '../../components/Tappable';
import {useServices} from '../../contexts/ServicesContext';
import {
  findWholeSurah,
  getOpeningVerse,
} from '../../domain/quran/reading/recents';
import {themedStyles} from '../../hooks/themedStyles';
import {useIsFirstFrame} from '../../hooks/useIsFirstFrame';
import {radius, space} from '../../theme';
import type {Recents} from '../../types/reading';

/** Fills a phone's width. The other chips mount after the first frame. */
const INITIAL_CHIP_COUNT = 3;

export function RecentRow({recents}: {recents: Recents}): ReactElement | null {
  const {t} = useTranslation();
  const {readingHistory} = useServices();
  const openReader = useOpenReader();
  const styles = useStyles();
  const chipCount = useIsFirstFrame() ? INITIAL_CHIP_COUNT : Infinity;
  const entries = [...recents.readings, ...recents.lookups].slice(0, chipCount);
  if (entries.length === 0) {
    return null;
  }
  const actions = [{name: 'remove', label: t('quran.recent.remove')}];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      <AppText role="heading" variant="captionStrong" color="muted">
        {t('quran.recent.title')}
      </AppText>
      {entries.map((entry, index) => {
        const isReading = index < recents.readings.length;
        const removeEntry = (): void => readingHistory.removeRecent(entry);
        return (
          <Tappable
            key={`${index}-${entry.readingPosition}`}
            testID="recent-reading"
            accessibilityActions={actions}
            style={styles.button}
            onPress={() => openReader({verse: getOpeningVerse(entry)})}
            onLongPress={removeEntry}
            onAccessibilityAction={removeEntry}
          >
            <View style={[styles.chip, isReading && styles.readingChip]}>
              <AppText
                variant={isReading ? 'captionStrong' : 'caption'}
                color="heading"
              >
                {findWholeSurah(entry)?.nameEn ??
                  verseTitle(entry.readingPosition)}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles(({colors, largeText}) =>
  StyleSheet.create({
    // A chip is shorter than its touch target, which already spaces the row.
    row: {marginVertical: largeText ? 0 : -space.xs},
    content: {alignItems: 'center', gap: space.s, paddingHorizontal: space.m},
    button: {justifyContent: 'center'},
    chip: {
      paddingHorizontal: space.s + space.xs,
      paddingVertical: space.s,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.softBorder,
      backgroundColor: colors.surface,
    },
    readingChip: {backgroundColor: colors.tint},
  }),
);
