import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../../contexts/ServicesContext';
import {sortTranslations} from '../../../domain/quran/editions/pickerOrder';
import {
  getEdition,
  type TranslationId,
} from '../../../domain/quran/editions/registry';
import {useLoaded} from '../../../hooks/useLoaded';
import {useStore} from '../../../hooks/useStore';
import {space} from '../../../theme';
import type {ReaderSettings} from '../../../types/readerSettings';
import {AppText} from '../../AppText';
import {Sheet} from '../../Sheet';
import {EditionLabel} from './EditionLabel';
import {EditionText} from './EditionText';
import {TranslationOption} from './TranslationOption';

const LANGUAGE_NAME_SIZE = 18;
const SAMPLE_SIZE = 14;

function TranslationSummary({
  editionId,
  sample,
}: {
  editionId: TranslationId;
  sample: string;
}): ReactElement {
  const {t} = useTranslation();
  const {name, language, direction, isCommentary} = getEdition(editionId);
  const details = [
    language.englishName !== language.nativeName && language.englishName,
    isCommentary && t('quran.editions.commentary'),
    name,
  ];
  return (
    <>
      <EditionText
        editionId={editionId}
        size={LANGUAGE_NAME_SIZE}
        color="primary"
      >
        {language.nativeName}
      </EditionText>
      <EditionLabel direction={direction}>
        {details.filter(Boolean).join(' · ')}
      </EditionLabel>
      <EditionText editionId={editionId} size={SAMPLE_SIZE}>
        {sample}
      </EditionText>
    </>
  );
}

export function TranslationPicker({
  onClose,
}: {
  onClose(): void;
}): ReactElement | null {
  const {t} = useTranslation();
  const {device, editions, settings} = useServices();
  const {showTranslation, translation} = useStore(settings);
  const samples = useLoaded(editions.readSamples);
  if (!samples) {
    return null;
  }

  function applyChoice(change: Partial<ReaderSettings>): void {
    onClose();
    settings.update(change);
  }

  return (
    <Sheet title={t('quran.editions.translation')} onClose={onClose}>
      <View
        role="radiogroup"
        aria-label={t('quran.editions.translation')}
        style={styles.options}
      >
        <TranslationOption
          testID="translation-off"
          isSelected={!showTranslation}
          onSelect={() => applyChoice({showTranslation: false})}
        >
          <AppText color="heading" style={styles.offLabel}>
            {t('quran.editions.off')}
          </AppText>
        </TranslationOption>
        {sortTranslations(translation, device.getLanguageCodes()).map(id => (
          <TranslationOption
            key={id}
            testID={`translation-${id}`}
            isSelected={showTranslation && id === translation}
            onSelect={() =>
              applyChoice({showTranslation: true, translation: id})
            }
          >
            <TranslationSummary editionId={id} sample={samples[id]} />
          </TranslationOption>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: {gap: space.s},
  offLabel: {paddingHorizontal: space.xs},
});
