import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BelowFold} from '../../components/BelowFold';
import {SectionTitle} from '../../components/SectionTitle';
import {useTheme} from '../../contexts/ThemeContext';
import {useRebuildOnZoneChange} from '../../hooks/useRebuildOnZoneChange';
import {useTimesConfig} from '../../hooks/useTimesConfig';
import {column, space} from '../../theme';
import {getHeaderPalette} from './HeaderArtwork';
import {KhatmRow} from './KhatmRow';
import {Shortcuts} from './Shortcuts';
import {Timetable} from './Timetable';
import {HEADER_OVERLAP, TodayHeader} from './TodayHeader';

/** Extends the header's colour under the status bar. Tabs stay mounted, so the light style applies only on focus. */
function StatusBarBackground(): ReactElement {
  const isFocused = useIsFocused();
  const {top} = useSafeAreaInsets();
  const {sky} = getHeaderPalette(useTheme().dark);
  return (
    <View style={{height: top, backgroundColor: sky}}>
      {isFocused && <StatusBar barStyle="light-content" />}
    </View>
  );
}

export function TodayScreen(): ReactElement {
  const {t} = useTranslation();
  const config = useTimesConfig();
  const {left, right} = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  useRebuildOnZoneChange();
  return (
    <View style={[styles.screen, {paddingLeft: left, paddingRight: right}]}>
      <StatusBarBackground />
      <ScrollView ref={scrollRef} bounces={false}>
        <TodayHeader />
        <View style={styles.content}>
          {config && <Timetable config={config} />}
          <BelowFold>
            <KhatmRow />
            <SectionTitle>{t('times.today.more')}</SectionTitle>
            <Shortcuts />
          </BelowFold>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {
    ...column,
    gap: space.s + space.xs,
    marginTop: -HEADER_OVERLAP,
    paddingHorizontal: space.m,
    paddingBottom: space.l,
  },
});
