import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {formatQuarter} from '../../../components/quran/formatQuarter';
import {PAGE_FOOTER_HEIGHT} from '../../../domain/quran/mushaf/pageMetrics';
import {
  citationOf,
  getPageRange,
  isSajdah,
  juzOf,
  PAGE_COUNT,
  startsJuz,
  startsQuarter,
} from '../../../domain/quran/structure';
import {themedStyles} from '../../../hooks/themedStyles';
import {i18n} from '../../../locales';
import {space} from '../../../theme';
import {PortionEnd} from '../PortionEnd';
import {usePageContext} from './PageContext';

/** Returns what the print notes in the margin of `page`, as "Juz 4 · 3:93". */
function formatMarginNotes(page: number): string {
  const {first, last} = getPageRange(page);
  const notes: string[] = [];
  for (let verseId = first; verseId <= last; verseId += 1) {
    if (startsQuarter(verseId)) {
      const division = startsJuz(verseId)
        ? i18n.t('quran.juz', {number: juzOf(verseId)})
        : formatQuarter(i18n.t, verseId);
      notes.push(`${division} · ${citationOf(verseId)}`);
    }
    if (isSajdah(verseId)) {
      notes.push(`${i18n.t('quran.sajdah')} · ${citationOf(verseId)}`);
    }
  }
  return notes.join(', ');
}

interface Props {
  page: number;
  showsPortionEnd: boolean;
  turnToPage(page: number): void;
}

/** The page's number stands at its outer corner: on the right for an odd page, as in the print. */
export function PageFooter({
  page,
  showsPortionEnd,
  turnToPage,
}: Props): ReactElement {
  const {textWidth} = usePageContext().metrics;
  const styles = useStyles();
  const marginNotes = formatMarginNotes(page);
  const label = i18n.t('quran.page', {number: page});
  return (
    <View
      testID="mushaf-footer"
      style={[
        styles.footer,
        page % 2 === 1 && styles.rightHand,
        {width: textWidth},
      ]}
    >
      <View
        accessible
        // iOS gives `role="slider"` no adjustable trait.
        accessibilityRole="adjustable"
        aria-label={i18n.t('quran.mushaf.turnPage')}
        aria-valuemin={1}
        aria-valuemax={PAGE_COUNT}
        aria-valuenow={page}
        aria-valuetext={label}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent}) =>
          turnToPage(
            nativeEvent.actionName === 'increment' ? page + 1 : page - 1,
          )
        }
      >
        <AppText capped variant="captionStrong" color="muted">
          {page}
        </AppText>
      </View>
      <View style={styles.rule} />
      {marginNotes !== '' && (
        <AppText
          capped
          variant="caption"
          color="muted"
          numberOfLines={1}
          style={styles.notes}
        >
          {marginNotes}
        </AppText>
      )}
      {showsPortionEnd && (
        <PortionEnd compact verseId={getPageRange(page).last} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'center',
      gap: space.s,
      height: PAGE_FOOTER_HEIGHT,
    },
    rightHand: {flexDirection: 'row-reverse'},
    rule: {flexGrow: 1, height: 1, backgroundColor: colors.divider},
    notes: {flexShrink: 1},
  }),
);
