import {Fragment, type ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {excerptOf} from '../../domain/quran/search/excerpt';
import type {VerseMatches} from '../../domain/quran/search/verses';
import {themedStyles} from '../../hooks/themedStyles';
import {useSetting} from '../../hooks/useSetting';
import {fonts} from '../../theme';
import type {Verse} from '../../types/quran';
import {AppText} from '../AppText';
import {ArabicText} from '../ArabicText';

const WORDS_SHOWN = {
  arabic: {opening: 5, match: 14},
  translation: {opening: 12, match: 28},
};

interface Props {
  verse: Verse;
  matches?: VerseMatches;
}

/** A verse's opening words, or those around a search's match. */
export function VerseExcerpt({verse, matches}: Props): ReactElement {
  const translation = useSetting('translation');
  const translated =
    useSetting('showTranslation') || matches?.language === 'translation';
  const styles = useStyles();

  const words = (
    text: string,
    language: VerseMatches['language'],
  ): ReactElement => {
    const marked =
      matches?.language === language ? matches.wordsIn(verse.id) : undefined;
    const length = WORDS_SHOWN[language][marked ? 'match' : 'opening'];
    const {runs, cutBefore, cutAfter} = excerptOf(
      text,
      marked ?? new Set(),
      length,
    );
    return (
      <>
        {cutBefore && <Text style={styles.ellipsis}>{'… '}</Text>}
        {runs.map((run, index) => (
          <Fragment key={index}>
            {index > 0 && ' '}
            {run.marked ? (
              <Text testID="search-match" style={styles.match}>
                {run.text}
              </Text>
            ) : (
              run.text
            )}
          </Fragment>
        ))}
        {cutAfter && <Text style={styles.ellipsis}>{'\u00a0…'}</Text>}
      </>
    );
  };

  return (
    <View>
      <ArabicText font="quran" size={20}>
        {words(verse.arabic, 'arabic')}
      </ArabicText>
      {translated && (
        <AppText variant="small">
          {words(verse[translation], 'translation')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors, type}) =>
  StyleSheet.create({
    match: {color: colors.primary, backgroundColor: colors.tint},
    // The Quran font has no punctuation.
    ellipsis: {
      fontFamily: fonts.regular,
      fontSize: type.small.fontSize,
      color: colors.muted,
    },
  }),
);
