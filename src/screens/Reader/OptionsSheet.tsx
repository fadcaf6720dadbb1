import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppearanceChoice} from '../../components/AppearanceChoice';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Choice} from '../../components/Choice';
import {ScriptChoice} from '../../components/quran/editions/ScriptChoice';
import {TranslationRow} from '../../components/quran/editions/TranslationRow';
import {TransliterationToggle} from '../../components/quran/editions/TransliterationToggle';
import {Sheet} from '../../components/Sheet';
import {useServices} from '../../contexts/ServicesContext';
import {removeMarkers} from '../../domain/quran/editions/footnotes';
import {useSetting} from '../../hooks/useSetting';
import {space} from '../../theme';
import {READER_VIEWS} from '../../types/readerSettings';
import type {TextLayout} from './ReaderContext';
import {SizeStepper} from './SizeStepper';
import {useTextLayout} from './useTextLayout';
import {useVerseContents, type VerseContent} from './verseContent';
import {VerseTexts} from './VerseTexts';

/** 112:1, which is short enough to stay on one line. */
const SAMPLE_VERSE_ID = 6222;

/** The sample verse, without footnote markers. */
function useSample(layout: TextLayout): VerseContent | undefined {
  const content = useVerseContents(layout, SAMPLE_VERSE_ID)?.[0];
  if (!content?.translation || !layout.translationId) {
    return content;
  }
  const text = removeMarkers(layout.translationId, content.translation.text);
  return {...content, translation: {id: SAMPLE_VERSE_ID, text}};
}

/** The reader's settings. It offers only those that affect the chosen view. */
export function OptionsSheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const view = useSetting('readerView');
  const layout = useTextLayout();
  const sample = useSample(layout);
  return (
    <Sheet title={t('quran.options.title')} onClose={onClose}>
      <View style={styles.view}>
        <Choice
          label={t('quran.options.view')}
          options={READER_VIEWS.map(value => ({
            value,
            label: t(`quran.options.views.${value}`),
          }))}
          value={view}
          onChange={readerView => settings.update({readerView})}
        />
        <AppText variant="caption" color="muted">
          {t(`quran.options.viewHints.${view}`)}
        </AppText>
      </View>
      {view !== 'pages' && sample && (
        <Card tone="soft" testID="reading-sample">
          <VerseTexts isStandalone content={sample} layout={layout} />
        </Card>
      )}
      {view !== 'pages' && <SizeStepper setting="arabicSize" />}
      {(layout.translationId || layout.showTransliteration) && (
        <SizeStepper setting="translationSize" />
      )}
      <TranslationRow />
      {view !== 'pages' && <ScriptChoice />}
      {view === 'verses' && <TransliterationToggle />}
      <AppearanceChoice />
    </Sheet>
  );
}

const styles = StyleSheet.create({view: {gap: space.s}});
