import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {juzAndPage, verseTitle} from '../../components/quran/labels';
import {useOpenReader} from '../../components/quran/useOpenReader';
import {Tappable} from '../../components/Tappable';
import {themedStyles} from '../../hooks/themedStyles';
import {radius, shadow, space} from '../../theme';
import type {ReadingPlace} from '../../types/reading';
import {ReadThroughRing} from './ReadThroughRing';

export interface PlaceProps {
  place: ReadingPlace;
  isReadThrough: boolean;
}

export function ContinueCard({place, isReadThrough}: PlaceProps): ReactElement {
  const {t} = useTranslation();
  const openReader = useOpenReader();
  const styles = useStyles();
  return (
    <Tappable
      testID="continue-reading"
      style={styles.card}
      onPress={() => openReader({verse: place.verse, place: place.id})}
    >
      <View style={styles.words}>
        <AppText variant="smallStrong" color="lime">
          {t('quran.places.continue')}
        </AppText>
        <AppText variant="heading" color="onDeep">
          {verseTitle(place.verse)}
        </AppText>
        <AppText variant="caption" color="onDeepMuted">
          {juzAndPage(t, place.verse)}
        </AppText>
      </View>
      {isReadThrough ? (
        <ReadThroughRing onDeep place={place} />
      ) : (
        <View style={styles.disc}>
          <Icon name="book-open-page-variant" size={32} color="lime" />
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(({colors, largeText}) =>
  StyleSheet.create({
    card: {
      flexDirection: largeText ? 'column' : 'row',
      alignItems: largeText ? 'flex-start' : 'center',
      gap: space.s,
      padding: space.m + space.xs,
      borderRadius: radius.card,
      backgroundColor: colors.deep,
      boxShadow: shadow.card,
    },
    words: {flexGrow: 1, flexShrink: 1, maxWidth: '100%', gap: 2},
    disc: {
      padding: space.m,
      borderRadius: radius.pill,
      backgroundColor: colors.onDeepTrack,
    },
  }),
);
