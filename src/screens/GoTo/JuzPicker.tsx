import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {verseTitle} from '../../components/quran/labels';
import {
  QUARTER_GRID_HEIGHT,
  QuarterGrid,
} from '../../components/quran/QuarterGrid';
import {useOpenReader} from '../../components/quran/useOpenReader';
import {Tappable} from '../../components/Tappable';
import {JUZ_STARTS, juzOf, quarterOf} from '../../domain/quran/structure';
import {space, TOUCH_TARGET} from '../../theme';
import type {VerseId} from '../../types/quran';
import {RowList} from './RowList';

export function JuzPicker({verseId}: {verseId: VerseId}): ReactElement {
  const {t} = useTranslation();
  const openReader = useOpenReader();
  return (
    <RowList
      rowCount={JUZ_STARTS.length}
      rowHeight={TOUCH_TARGET + QUARTER_GRID_HEIGHT}
      currentIndex={juzOf(verseId) - 1}
      renderRow={index => (
        <>
          <Tappable
            style={styles.title}
            onPress={() => openReader({verse: JUZ_STARTS[index]})}
          >
            <AppText capped variant="strong" color="heading">
              {t('quran.juz', {number: index + 1})}
            </AppText>
            <AppText capped variant="caption" color="muted">
              {verseTitle(JUZ_STARTS[index])}
            </AppText>
          </Tappable>
          <QuarterGrid juz={index + 1} currentQuarter={quarterOf(verseId)} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.m,
  },
});
