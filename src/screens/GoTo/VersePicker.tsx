import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {verseTitle} from '../../components/quran/labels';
import {Tappable} from '../../components/Tappable';
import {useTheme} from '../../contexts/ThemeContext';
import {referenceOf, surahOf, SURAHS} from '../../domain/quran/structure';
import {themedStyles} from '../../hooks/themedStyles';
import {radius, space, TOUCH_TARGET} from '../../theme';
import type {Surah, VerseId} from '../../types/quran';
import {NumberGrid} from './NumberGrid';
import {RowList} from './RowList';

const SURAH_LIST_WIDTH = 168;
/** A thumb-sized button and its gap. */
const MIN_COLUMN_WIDTH = TOUCH_TARGET + space.s;
const MAX_COLUMN_COUNT = 5;

/** The surahs, beside the verse numbers of the selected one. */
export function VersePicker({verseId}: {verseId: VerseId}): ReactElement {
  const {t} = useTranslation();
  const {largeText} = useTheme();
  const styles = useStyles();
  const [selectedSurah, setSelectedSurah] = useState(surahOf(verseId));
  const current = referenceOf(verseId);
  const gridWidth =
    useWindowDimensions().width - SURAH_LIST_WIDTH - 2 * space.m;
  const columnCount = Math.floor((gridWidth + space.s) / MIN_COLUMN_WIDTH);
  const getVerseId = (ayah: number): VerseId =>
    selectedSurah.firstVerse + ayah - 1;

  const renderSurah = (surah: Surah): ReactElement => {
    const isSelected = surah === selectedSurah;
    return (
      <Tappable
        role="radio"
        aria-checked={isSelected}
        style={[styles.surah, isSelected && styles.selectedSurah]}
        onPress={() => setSelectedSurah(surah)}
      >
        <AppText
          capped
          // The longest names need the smaller variant to stay on one line.
          variant={largeText ? 'caption' : 'small'}
          color={isSelected ? 'onPrimary' : 'heading'}
          numberOfLines={2}
        >
          {`${surah.number}. ${surah.nameEn}`}
        </AppText>
      </Tappable>
    );
  };

  return (
    <View style={styles.panes}>
      <View
        role="radiogroup"
        aria-label={t('quran.goTo.surahs')}
        style={styles.surahPane}
      >
        <AppText
          capped
          variant="captionStrong"
          color="muted"
          style={styles.paneTitle}
        >
          {t('quran.goTo.surahs')}
        </AppText>
        <RowList
          rowCount={SURAHS.length}
          rowHeight={TOUCH_TARGET}
          currentIndex={current.surah - 1}
          renderRow={index => renderSurah(SURAHS[index])}
        />
      </View>
      <View style={styles.versePane}>
        <AppText
          capped
          variant="captionStrong"
          color="muted"
          style={styles.paneTitle}
        >
          {t('quran.goTo.verses', {name: selectedSurah.nameEn})}
        </AppText>
        <NumberGrid
          key={selectedSurah.number}
          count={selectedSurah.ayahCount}
          columnCount={Math.max(1, Math.min(columnCount, MAX_COLUMN_COUNT))}
          currentNumber={
            selectedSurah.number === current.surah ? current.ayah : undefined
          }
          getLabel={ayah => verseTitle(getVerseId(ayah))}
          getVerseId={getVerseId}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    panes: {flex: 1, flexDirection: 'row'},
    surahPane: {width: SURAH_LIST_WIDTH},
    versePane: {flex: 1},
    paneTitle: {paddingLeft: space.m, paddingVertical: space.s},
    surah: {
      justifyContent: 'center',
      height: TOUCH_TARGET,
      marginLeft: space.m,
      paddingLeft: space.s,
      borderRadius: radius.m,
    },
    selectedSurah: {backgroundColor: colors.primary},
  }),
);
