import type {ReactElement} from 'react';
import {View} from 'react-native';
import {hasNotes} from '../../../domain/quran/editions/footnotes';
import {
  getTextEdition,
  type TranslationId,
} from '../../../domain/quran/editions/registry';
import {isRepeatedCommentary} from '../../../domain/quran/editions/files';
import {formatVerseRange} from '../../../domain/quran/editions/verseRange';
import {i18n} from '../../../locales';
import type {EditionVerse} from '../../../types/edition';
import {AnnotatedText} from './AnnotatedText';
import {CommentaryLink} from './CommentaryLink';
import {EditionLabel} from './EditionLabel';
import {EditionText} from './EditionText';

interface Props {
  editionId: TranslationId;
  verse: EditionVerse;
  size: number;
  /** The previous verse is not displayed above, so a commentary that began there is shown in full. */
  isStandalone?: boolean;
}

function formatLabel(
  verse: EditionVerse,
  translator: string,
): string | undefined {
  if (verse.isWithheld) {
    return i18n.t('quran.editions.withheld', {translator});
  }
  return (
    verse.range &&
    i18n.t('quran.editions.commentaryRange', {
      range: formatVerseRange(verse.range),
    })
  );
}

export function VerseTranslation({
  editionId,
  verse,
  size,
  isStandalone,
}: Props): ReactElement {
  if (hasNotes(editionId, verse)) {
    return <AnnotatedText editionId={editionId} verse={verse} size={size} />;
  }
  const textEdition = getTextEdition(editionId, verse);
  const text = (
    <EditionText testID="translation" editionId={textEdition.id} size={size}>
      {verse.text}
    </EditionText>
  );
  if (verse.range && isRepeatedCommentary(verse) && !isStandalone) {
    return <CommentaryLink range={verse.range}>{text}</CommentaryLink>;
  }
  const label = formatLabel(verse, textEdition.name);
  if (!label) {
    return text;
  }
  return (
    <View>
      <EditionLabel direction={textEdition.direction}>{label}</EditionLabel>
      {text}
    </View>
  );
}
