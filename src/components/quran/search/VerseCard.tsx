import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {MatchGroup} from '../../../domain/quran/search/verses';
import {space} from '../../../theme';
import type {VerseId} from '../../../types/quran';
import {AppText} from '../../AppText';
import {Card} from '../../Card';
import {Tappable} from '../../Tappable';
import {verseTestId, verseTitle} from '../labels';
import {useOpenReader} from '../useOpenReader';
import {VerseExcerpt} from './VerseExcerpt';

interface Props {
  verseId: VerseId;
  /** The matches to highlight. */
  group?: MatchGroup;
}

/** A verse in the search results, which opens the reader at it. */
export const VerseCard = memo(function MemoVerseCard({
  verseId,
  group,
}: Props): ReactElement {
  const openReader = useOpenReader();
  return (
    <Card flush style={styles.card}>
      <Tappable
        testID={verseTestId('result-verse', verseId)}
        style={styles.body}
        onPress={() => openReader({verse: verseId})}
      >
        <AppText variant="smallStrong" color="primary" style={styles.title}>
          {verseTitle(verseId)}
        </AppText>
        <VerseExcerpt verseId={verseId} group={group} />
      </Tappable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {marginHorizontal: space.m, marginTop: space.s, marginBottom: space.xs},
  // The excerpts have side padding of their own.
  body: {
    paddingHorizontal: space.m - space.xs,
    paddingVertical: space.m,
    gap: space.s,
  },
  title: {paddingHorizontal: space.xs},
});
