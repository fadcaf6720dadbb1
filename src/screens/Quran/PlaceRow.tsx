import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {juzAndPage, verseTitle} from '../../components/quran/labels';
import {useOpenReader} from '../../components/quran/useOpenReader';
import {Tappable} from '../../components/Tappable';
import {useServices} from '../../contexts/ServicesContext';
import {citationOf, juzOf} from '../../domain/quran/structure';
import {space} from '../../theme';
import type {PlaceProps} from './ContinueCard';
import {ReadThroughRing} from './ReadThroughRing';

export function PlaceRow({place, isReadThrough}: PlaceProps): ReactElement {
  const {t} = useTranslation();
  const {readingPlaces} = useServices();
  const openReader = useOpenReader();
  const {verse, id} = place;
  return (
    <View style={styles.row}>
      <Tappable
        testID="reading-place"
        style={styles.open}
        onPress={() => openReader({verse, place: id})}
      >
        <View style={styles.sign}>
          {isReadThrough ? (
            <ReadThroughRing place={place} />
          ) : (
            <Icon name="history" color="muted" />
          )}
        </View>
        <View style={styles.words}>
          <AppText variant="smallStrong" color="heading">
            {verseTitle(verse)}
          </AppText>
          <AppText
            variant="caption"
            color={isReadThrough ? 'primary' : 'muted'}
          >
            {isReadThrough
              ? `${t('quran.places.readThrough')} · ${t('quran.juz', {number: juzOf(verse)})}`
              : juzAndPage(t, verse)}
          </AppText>
        </View>
      </Tappable>
      <IconButton
        icon="close"
        color="muted"
        label={t('quran.places.remove', {citation: citationOf(verse)})}
        onPress={() => readingPlaces.remove(place)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.s,
  },
  sign: {width: 44, alignItems: 'center'},
  words: {flex: 1},
});
