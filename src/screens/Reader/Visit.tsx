import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../../contexts/ServicesContext';
import {useGuardedPress} from '../../contexts/TapGuardContext';
import {themedStyles} from '../../hooks/themedStyles';
import {createStore} from '../../services/store';
import type {VerseId} from '../../types/quran';
import type {StackRoutes} from '../../types/routes';
import {createReaderActions} from './createReaderActions';
import {ReaderHeader} from './ReaderHeader';
import {ReaderText} from './ReaderText';
import {useSitting} from './useSitting';
import {VerseSheet} from './VerseSheet';

/** The reader from arriving at a verse to leaving or jumping. */
export function Visit({verse}: StackRoutes['Reader']): ReactElement {
  const services = useServices();
  const {bookmarks} = services;
  const {left, right, bottom} = useSafeAreaInsets();
  const styles = useStyles();
  // A store, not state: the header follows it, and no verse renders again.
  const [position] = useState(() => createStore(verse));
  const [sheetVerseId, setSheetVerseId] = useState<VerseId>();
  const sitting = useSitting(verse);
  const guardTap = useGuardedPress();
  const [actions] = useState(() =>
    createReaderActions(services, {
      position,
      sitting,
      openSheet: setSheetVerseId,
      guardTap,
    }),
  );

  useEffect(() => {
    bookmarks.ensureLoaded();
  }, [bookmarks]);

  return (
    <View
      style={[
        styles.page,
        {paddingLeft: left, paddingRight: right, paddingBottom: bottom},
      ]}
    >
      <ReaderHeader position={position} />
      <ReaderText position={position} actions={actions} />
      {sheetVerseId !== undefined && (
        <VerseSheet
          verseId={sheetVerseId}
          onClose={() => setSheetVerseId(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({page: {flex: 1, backgroundColor: colors.page}}),
);
