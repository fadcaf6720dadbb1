import {Fragment, type ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {verseTestId} from '../../../components/quran/labels';
import {useServices} from '../../../contexts/ServicesContext';
import type {VerseSpan} from '../../../domain/quran/mushaf/verseSpans';
import {citationOf} from '../../../domain/quran/structure';
import {BASMALA} from '../../../domain/quran/verseText';
import {useStore} from '../../../hooks/useStore';
import {i18n} from '../../../locales';
import type {PageLine} from '../../../types/mushaf';
import {usePageContext} from './PageContext';

interface Props {
  lines: readonly PageLine[];
  verseSpans: readonly VerseSpan[];
  verseTexts: readonly string[];
}

/**
 * The page as a screen reader gets it: invisible full-width strips behind the lines, one for each
 * heading, basmala and whole verse. Verses side by side would be read from the left, out of order.
 */
export function AccessibleVerses({
  lines,
  verseSpans,
  verseTexts,
}: Props): ReactElement {
  const {
    actions,
    metrics: {lineHeight},
  } = usePageContext();
  const bookmarks = useStore(useServices().bookmarks);
  const getStripStyle = (start: number, end: number): StyleProp<ViewStyle> => [
    styles.strip,
    {top: start * lineHeight, height: (end - start) * lineHeight},
  ];

  const renderVerse = ({verseId, start, end}: VerseSpan): ReactElement => (
    <Pressable
      key={verseId}
      testID={verseTestId('verse', verseId)}
      role="button"
      accessibilityLanguage="ar"
      aria-label={`${citationOf(verseId)} ${verseTexts[verseId - verseSpans[0].verseId]}`}
      accessibilityState={{selected: bookmarks?.has(verseId)}}
      style={getStripStyle(start, end)}
      {...actions.getGestures(verseId)}
      {...actions.getAccessibilityProps(verseId)}
      // Without this, VoiceOver taps the strip's centre, where another verse may be.
      onAccessibilityTap={actions.getGestures(verseId).onPress}
    />
  );

  return (
    <>
      {lines.map((line, index) => (
        <Fragment key={index}>
          {line.kind === 'heading' && (
            <View
              accessible
              role="heading"
              aria-label={i18n.t('quran.surahNamed', {name: line.surah.nameEn})}
              style={getStripStyle(index, index + 1)}
            />
          )}
          {line.kind === 'basmala' && (
            <View
              accessible
              role="heading"
              accessibilityLanguage="ar"
              aria-label={BASMALA}
              style={getStripStyle(index, index + 1)}
            />
          )}
          {verseSpans
            .filter(({start}) => Math.floor(start) === index)
            .map(renderVerse)}
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {position: 'absolute', left: 0, right: 0},
});
