import type {ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import type {
  EditionId,
  ScriptId,
} from '../../../domain/quran/editions/registry';
import type {ExcerptRun} from '../../../domain/quran/search/excerpt';
import {themedStyles} from '../../../hooks/themedStyles';
import {fonts} from '../../../theme';
import {scriptFonts} from '../../../theme/type';
import {ArabicText} from '../../ArabicText';
import {EditionText} from '../editions/EditionText';

const SCRIPT_SIZE = 20;
const EDITION_SIZE = 15;

const getTestId = ({kind}: ExcerptRun): string | undefined =>
  kind === 'match' ? 'search-match' : undefined;

export function ScriptExcerpt({
  script,
  runs,
}: {
  script: ScriptId;
  runs: ExcerptRun[];
}): ReactElement {
  const styles = useStyles();
  return (
    <ArabicText font={scriptFonts[script]} size={SCRIPT_SIZE}>
      {runs.map((run, index) => (
        <Text key={index} testID={getTestId(run)} style={styles[run.kind]}>
          {run.text}
        </Text>
      ))}
    </ArabicText>
  );
}

export function EditionExcerpt({
  editionId,
  runs,
}: {
  editionId: EditionId;
  runs: ExcerptRun[];
}): ReactElement {
  const styles = useStyles();
  const textProps = {
    editionId,
    size: EDITION_SIZE,
    color: editionId === 'transliteration' ? 'muted' : 'heading',
  } as const;
  return (
    <EditionText {...textProps}>
      {runs.map((run, index) => (
        // `EditionText` applies a face's fallback font only to a string child.
        <EditionText
          key={index}
          testID={getTestId(run)}
          style={[styles.text, styles[run.kind]]}
          {...textProps}
        >
          {run.text}
        </EditionText>
      ))}
    </EditionText>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    text: {paddingHorizontal: 0},
    match: {color: colors.primary, backgroundColor: colors.tint},
    // The Quran's fonts have no punctuation.
    ellipsis: {fontFamily: fonts.regular, color: colors.muted},
  }),
);
