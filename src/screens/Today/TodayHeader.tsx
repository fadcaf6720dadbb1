import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Tappable} from '../../components/Tappable';
import {useTheme} from '../../contexts/ThemeContext';
import {formatDate} from '../../domain/calendar/format';
import {hijriDate} from '../../domain/calendar/hijri';
import {themedStyles} from '../../hooks/themedStyles';
import {useClock} from '../../hooks/useClock';
import {useHijriCalendar} from '../../hooks/useHijriCalendar';
import {useSetting} from '../../hooks/useSetting';
import {column, radius, space} from '../../theme';
import {getHeaderPalette, HeaderArtwork} from './HeaderArtwork';

/** How far the first card overlaps the header, in points. */
export const HEADER_OVERLAP = 28;

const MOSQUE_WIDTH_RATIO = 0.4;
const MAX_MOSQUE_WIDTH = 164;

export function TodayHeader(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const today = useClock('today');
  const placeName = useSetting('placeName');
  const calendar = useHijriCalendar();
  const mosqueWidth = Math.min(
    useWindowDimensions().width * MOSQUE_WIDTH_RATIO,
    MAX_MOSQUE_WIDTH,
  );
  const mosqueClearance = useTheme().largeText
    ? {marginBottom: mosqueWidth / 2}
    : {marginRight: mosqueWidth};
  return (
    <View style={styles.header}>
      <HeaderArtwork mosqueWidth={mosqueWidth} />
      <View style={styles.content}>
        <View style={styles.toolbar}>
          <Tappable
            testID="open-location"
            aria-label={t('times.today.changeLocation', {place: placeName})}
            style={styles.locationButton}
            onPress={() => navigation.navigate('Location')}
          >
            <View style={styles.pill}>
              <Icon name="map-marker" size={18} color="lime" />
              <AppText
                capped
                variant="smallStrong"
                color="onDeep"
                numberOfLines={2}
                style={styles.placeName}
              >
                {placeName}
              </AppText>
              <Icon name="chevron-down" size={18} color="onDeep" />
            </View>
          </Tappable>
          <IconButton
            testID="open-settings"
            icon="cog-outline"
            color="onDeep"
            label={t('times.today.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <View style={[styles.dates, mosqueClearance]}>
          <AppText
            testID="hijri-date"
            role="heading"
            variant="heading"
            color="onDeep"
          >
            {t('times.hijriDate', {...hijriDate(today, calendar)})}
          </AppText>
          <AppText testID="gregorian-date" variant="small" color="onDeep">
            {formatDate(today, 'full')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors, dark}) =>
  StyleSheet.create({
    header: {
      overflow: 'hidden',
      borderBottomLeftRadius: radius.xl,
      borderBottomRightRadius: radius.xl,
      backgroundColor: getHeaderPalette(dark).sky,
    },
    content: {
      ...column,
      paddingTop: space.xs,
      paddingLeft: space.m,
      paddingRight: space.xs,
      paddingBottom: HEADER_OVERLAP + space.xl,
    },
    toolbar: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      gap: space.s,
    },
    locationButton: {flexShrink: 1, justifyContent: 'center'},
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      paddingVertical: space.s,
      paddingHorizontal: space.s + space.xs,
      borderRadius: radius.xl,
      backgroundColor: colors.deep,
    },
    placeName: {flexShrink: 1},
    dates: {minHeight: 80, justifyContent: 'center', paddingVertical: space.s},
  }),
);
