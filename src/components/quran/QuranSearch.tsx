import {
  useDeferredValue,
  useImperativeHandle,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {space} from '../../theme';
import {SearchBox} from '../SearchBox';
import {SearchResults} from './search/SearchResults';

export interface QuranSearchHandle {
  clear(): void;
}

interface Props {
  ref?: Ref<QuranSearchHandle>;
  label: string;
  /** The surah being read, whose verses a bare number then means. */
  openSurah?: number;
  autoFocus?: boolean;
  /** Shown while the box is empty. */
  children: ReactNode;
}

export function QuranSearch({
  ref,
  openSurah,
  children,
  ...box
}: Props): ReactElement {
  const {quranSearch} = useServices();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  useImperativeHandle(ref, () => ({clear: () => setTyped('')}), []);
  return (
    <>
      <View style={styles.box}>
        <SearchBox
          testID="quran-search"
          value={typed}
          onChangeText={setTyped}
          // With a surah open, the query is usually a number, which needs no index.
          onFocus={openSurah ? undefined : quranSearch.preloadIndexes}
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
