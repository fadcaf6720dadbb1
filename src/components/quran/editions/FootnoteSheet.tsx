import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Text} from 'react-native';
import {useServices} from '../../../contexts/ServicesContext';
import {splitFootnotes} from '../../../domain/quran/editions/footnotes';
import {parseNoteMarkup} from '../../../domain/quran/editions/noteMarkup';
import {
  getEdition,
  type TranslationId,
} from '../../../domain/quran/editions/registry';
import {citationOf} from '../../../domain/quran/structure';
import {useLoaded} from '../../../hooks/useLoaded';
import {useSetting} from '../../../hooks/useSetting';
import type {EditionVerse} from '../../../types/edition';
import {AppText} from '../../AppText';
import {Button} from '../../Button';
import {Sheet} from '../../Sheet';
import {EditionLabel} from './EditionLabel';
import {EditionText} from './EditionText';

interface Props {
  editionId: TranslationId;
  verse: EditionVerse;
  /** Which of the verse's markers to explain. By default the sheet shows all its notes. */
  markerIndex?: number;
  onClose(): void;
}

export function FootnoteSheet({
  editionId,
  verse,
  markerIndex,
  onClose,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {editions} = useServices();
  const size = useSetting('translationSize');
  const [footnoteIndex, setFootnoteIndex] = useState(markerIndex);
  const notes = useLoaded(
    useCallback(
      () => editions.readNotes(editionId, verse.id),
      [editions, editionId, verse.id],
    ),
  );
  if (notes === undefined) {
    return null;
  }
  const footnote =
    footnoteIndex === undefined
      ? undefined
      : splitFootnotes(editionId, verse.text, notes)?.[footnoteIndex];
  const title = t(
    footnote ? 'quran.editions.footnoteTitle' : 'quran.editions.notesTitle',
    {citation: citationOf(verse.id)},
  );
  return (
    <Sheet title={title} onClose={onClose}>
      {notes === '' && <AppText>{t('quran.editions.missingNote')}</AppText>}
      {parseNoteMarkup(footnote ?? notes).map((runs, paragraphIndex) => (
        <EditionText
          key={paragraphIndex}
          testID="footnote"
          editionId={editionId}
          size={size}
          color="text"
        >
          {runs.map(({text, isBold}, runIndex) => (
            <Text key={runIndex} style={isBold && styles.bold}>
              {text}
            </Text>
          ))}
        </EditionText>
      ))}
      {footnote && footnote !== notes.trim() ? (
        <Button
          kind="tonal"
          label={t('quran.editions.showAllNotes')}
          onPress={() => setFootnoteIndex(undefined)}
        />
      ) : null}
      <EditionLabel direction="ltr">
        {getEdition(editionId).credit}
      </EditionLabel>
    </Sheet>
  );
}

const styles = StyleSheet.create({bold: {fontWeight: 'bold'}});
