import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {formatQuarter} from '../../components/quran/formatQuarter';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Tappable} from '../../components/Tappable';
import {useServices} from '../../contexts/ServicesContext';
import {
  juzOf,
  pageOf,
  QUARTER_STARTS,
  quarterOf,
  surahOf,
} from '../../domain/quran/structure';
import {themedStyles} from '../../hooks/themedStyles';
import {useStorePart} from '../../hooks/useStore';
import {CAPPED_FONT_SCALE, space, TOUCH_TARGET} from '../../theme';
import type {VerseId} from '../../types/quran';
import type {Store} from '../../types/store';
import {OptionsSheet} from './OptionsSheet';
import {TranslationButton} from './TranslationButton';

interface Props {
  position: Store<VerseId>;
}

/** The width of "Juz 30 · ¾ Hizb 60 · Page 604" at the default text size. */
const MAX_DETAIL_WIDTH = 192;
const BUTTONS_WIDTH = 3 * TOUCH_TARGET + 2 * space.xs;

function PositionButton({position}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const surah = useStorePart(position, surahOf);
  const pageNumber = useStorePart(position, pageOf);
  const quarterStart = QUARTER_STARTS[useStorePart(position, quarterOf) - 1];
  const juz = t('quran.juz', {number: juzOf(quarterStart)});
  const divisions = `${juz} · ${formatQuarter(t, quarterStart)}`;
  const page = t('quran.page', {number: pageNumber});

  // The line count depends on the window alone, so the header's height is constant while reading.
  const {width} = useWindowDimensions();
  const fontScale = Math.min(
    useServices().device.useFontScale(),
    CAPPED_FONT_SCALE,
  );
  const fitsOneLine = width - BUTTONS_WIDTH >= MAX_DETAIL_WIDTH * fontScale;
  return (
    <Tappable
      testID="go-to"
      aria-label={`${surah.nameEn}, ${divisions} · ${page}. ${t('quran.goTo.open')}`}
      style={styles.position}
      onPress={() =>
        navigation.navigate('GoTo', {
          surah: surah.number,
          verseId: position.get(),
        })
      }
    >
      <View style={styles.name}>
        <AppText
          capped
          variant="strong"
          color="heading"
          numberOfLines={1}
          style={styles.shrinks}
        >
          {surah.nameEn}
        </AppText>
        <Icon name="chevron-down" size={20} />
      </View>
      <AppText
        capped
        variant="caption"
        color="muted"
        numberOfLines={fitsOneLine ? 1 : 2}
      >
        {`${divisions}${fitsOneLine ? ' · ' : '\n'}${page}`}
      </AppText>
    </Tappable>
  );
}

export function ReaderHeader({position}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [optionsOpen, setOptionsOpen] = useState(false);
  return (
    <View style={styles.bar}>
      <ScreenHeader
        title={<PositionButton position={position} />}
        actions={
          <>
            <TranslationButton />
            <IconButton
              icon="format-size"
              label={t('quran.options.title')}
              onPress={() => setOptionsOpen(true)}
            />
          </>
        }
      />
      {optionsOpen && <OptionsSheet onClose={() => setOptionsOpen(false)} />}
    </View>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    bar: {borderBottomWidth: 1, borderBottomColor: colors.divider},
    position: {justifyContent: 'center', paddingVertical: space.xs},
    name: {flexDirection: 'row', alignItems: 'center'},
    shrinks: {flexShrink: 1},
  }),
);
