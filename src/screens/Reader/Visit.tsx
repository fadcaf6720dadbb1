import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../../contexts/ServicesContext';
import {FIRST_VERSE} from '../../domain/quran/structure';
import {themedStyles} from '../../hooks/themedStyles';
import {createStore} from '../../services/store';
import type {Verse} from '../../types/quran';
import type {StackRoutes} from '../../types/routes';
import type {ReaderActions} from './ReaderActions';
import {ReaderHeader} from './ReaderHeader';
import {ReaderText} from './ReaderText';
import {watchScrolling} from './scrollWatch';
import {useSavedPlace} from './useSavedPlace';
import {VerseSheet} from './VerseSheet';

/** One stretch of reading, from arriving at a verse to leaving or jumping. */
export function Visit({verse, place}: StackRoutes['Reader']): ReactElement {
  const {verses, bookmarks, readingPlaces, device} = useServices();
  const navigation = useNavigation();
  const {showBoundary} = useErrorBoundary();
  const {left, right, bottom} = useSafeAreaInsets();
  const styles = useStyles();
  // A store, not state: the header follows it, and no verse renders again.
  const [position] = useState(() => createStore(verse));
  const [held, setHeld] = useState<Verse>();
  const savePlace = useSavedPlace(position, place);

  useEffect(() => {
    bookmarks.ensureLoaded();
  }, [bookmarks]);

  useEffect(
    () =>
      position.subscribe(() =>
        verses.loadAround(position.get()).catch(showBoundary),
      ),
    [position, showBoundary, verses],
  );

  const actions = useMemo((): ReaderActions => {
    const scrolling = watchScrolling(device.clock.now);
    let touchStoppedScroll = false;
    return {
      reportScroll(findPosition) {
        scrolling.moved();
        position.set(findPosition(position.get()));
      },
      getGestures: verseId => ({
        onPressIn() {
          touchStoppedScroll = scrolling.isGliding();
        },
        onPress: () => touchStoppedScroll || bookmarks.toggle(verseId),
        onLongPress: () => touchStoppedScroll || setHeld(verses.get(verseId)),
      }),
      beginAgain() {
        const id = savePlace();
        readingPlaces.beginAgain(id);
        navigation.navigate('Reader', {verse: FIRST_VERSE, place: id});
      },
    };
  }, [bookmarks, device, navigation, position, readingPlaces, savePlace]);

  return (
    <View
      style={[
        styles.page,
        {paddingLeft: left, paddingRight: right, paddingBottom: bottom},
      ]}
    >
      <ReaderHeader position={position} />
      <ReaderText position={position} actions={actions} />
      {held && <VerseSheet verse={held} onClose={() => setHeld(undefined)} />}
    </View>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({page: {flex: 1, backgroundColor: colors.page}}),
);
