import {
  useDeferredValue,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {SearchBox} from '../SearchBox';
import {SearchResults} from './SearchResults';

interface Props {
  label: string;
  /** The surah being read, whose verses a bare number then means. */
  openSurah?: number;
  autoFocus?: boolean;
  /** Shown while the box is empty. */
  children: ReactNode;
}

export function QuranSearch({
  openSurah,
  children,
  ...box
}: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  return (
    <>
      <View style={styles.box}>
        <SearchBox
          testID="quran-search"
          value={typed}
          onChangeText={setTyped}
          {...box}
        />
      </View>
      {query === '' ? (
        children
      ) : (
        <SearchResults query={query} openSurah={openSurah} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {paddingHorizontal: space.m, paddingBottom: space.s},
});
