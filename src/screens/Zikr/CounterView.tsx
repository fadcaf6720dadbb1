import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ArabicText} from '../../components/ArabicText';
import {NOTICE_BAR_HEIGHT} from '../../components/NoticeBar';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useStore} from '../../hooks/useStore';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {space} from '../../theme';
import {CounterControls, type CounterControlsProps} from './CounterControls';
import {TapArea} from './TapArea';

/** A longer phrase takes two lines at the full size, and pushes its translation out of view. */
const LONG_PHRASE_LENGTH = 32;

/** Lays out the phrase and controls above the tap area, or beside it in landscape. */
export function CounterView(props: CounterControlsProps): ReactElement {
  const {t} = useTranslation();
  const {largeText} = useTheme();
  const {width, height, viewProps} = useMeasuredSize();
  const {id, ar, translit, en, source} = props.counter.zikr;
  const hasNotice = useStore(useServices().notices) !== null;
  const isLandscape = width > height;
  return (
    <View {...viewProps} style={styles.fill}>
      <View style={[styles.body, isLandscape && styles.row]}>
        <View style={[styles.phrasePanel, isLandscape && styles.fill]}>
          <ScrollView
            key={id}
            persistentScrollbar
            tabIndex={0}
            contentContainerStyle={styles.phrase}
          >
            <ArabicText
              size={largeText || ar.length > LONG_PHRASE_LENGTH ? 20 : 34}
              align="center"
            >
              {ar}
            </ArabicText>
            <AppText variant="strong" color="primary" align="center">
              {translit}
            </AppText>
            <AppText variant="small" color="heading" align="center">
              {en}
            </AppText>
            <AppText variant="caption" color="muted" align="center">
              {source}
            </AppText>
          </ScrollView>
          <CounterControls {...props} />
        </View>
        <TapArea counter={props.counter} />
      </View>
      {/* A notice takes the footer's space, so that the tap area does not move under the thumb. */}
      {!hasNotice && (
        <View style={styles.footer}>
          <AppText capped variant="caption" color="muted" align="center">
            {t('duas.zikr.persistenceHint')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  body: {flex: 1, gap: space.m, paddingHorizontal: space.m},
  row: {flexDirection: 'row'},
  phrasePanel: {flexShrink: 1, gap: space.s},
  phrase: {gap: space.xs, paddingVertical: space.s},
  footer: {
    height: NOTICE_BAR_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.m,
  },
});
