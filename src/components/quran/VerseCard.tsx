import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {VerseMatches} from '../../domain/quran/search/verses';
import {useVerses} from '../../hooks/useVerses';
import {space} from '../../theme';
import type {VerseId} from '../../types/quran';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Tappable} from '../Tappable';
import {verseTitle} from './labels';
import {useOpenReader} from './useOpenReader';
import {VerseExcerpt} from './VerseExcerpt';

interface Props {
  verse: VerseId;
  matches?: VerseMatches;
  /** A button for the card's corner. */
  action?: ReactNode;
  testID: string;
}

/** Stands for the words while they load, so that a list does not mount a crowd of empty cards. */
const EXCERPT_HEIGHT = 82;

/** A verse in a list, which opens the reader at it. */
export function VerseCard({
  verse,
  matches,
  action,
  testID,
}: Props): ReactElement {
  const openReader = useOpenReader();
  const loaded = useVerses(verse)?.[0];
  return (
    <Card flush style={styles.card}>
      <Tappable
        testID={testID}
        style={styles.body}
        onPress={() => openReader({verse})}
      >
        <AppText variant="smallStrong" color="primary" style={styles.title}>
          {verseTitle(verse)}
        </AppText>
        {loaded ? (
          <VerseExcerpt verse={loaded} matches={matches} />
        ) : (
          <View style={styles.placeholder} />
        )}
      </Tappable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: space.m, marginTop: space.s, marginBottom: space.xs},
  body: {padding: space.m, gap: space.s},
  title: {marginRight: space.xl},
  // A press is lost if its target unmounts, so the placeholder must not be the target.
  placeholder: {height: EXCERPT_HEIGHT, pointerEvents: 'none'},
  action: {position: 'absolute', top: 2, right: 2},
});
