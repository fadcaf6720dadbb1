import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppearanceChoice} from '../../components/AppearanceChoice';
import {AppText} from '../../components/AppText';
import {ArabicText} from '../../components/ArabicText';
import {Card} from '../../components/Card';
import {Choice} from '../../components/Choice';
import {Sheet} from '../../components/Sheet';
import {Stepper} from '../../components/Stepper';
import {useServices} from '../../contexts/ServicesContext';
import {useStore} from '../../hooks/useStore';
import {useVerses} from '../../hooks/useVerses';
import {
  ARABIC_SIZE,
  TRANSLATION_IDS,
  TRANSLATION_SIZE,
} from '../../types/quran';
import {TranslationText} from './TranslationText';

/** 112:1, which is short enough to stay on one line. */
const SAMPLE_VERSE = 6222;

export function OptionsSheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const {
    arabicSize,
    translationSize,
    showTranslation,
    translation,
    readerView,
  } = useStore(settings);
  const sample = useVerses(SAMPLE_VERSE)?.[0];
  return (
    <Sheet title={t('quran.options.title')} onClose={onClose}>
      {sample && (
        <Card tone="soft" testID="reading-sample">
          <ArabicText font="quran" size={arabicSize}>
            {sample.arabic}
          </ArabicText>
          {showTranslation && (
            <TranslationText size={translationSize}>
              {sample[translation]}
            </TranslationText>
          )}
        </Card>
      )}
      <Stepper
        label={t('quran.options.arabicSize')}
        value={arabicSize}
        onChange={size => settings.update({arabicSize: size})}
        {...ARABIC_SIZE}
      />
      {showTranslation ? (
        <Stepper
          label={t('quran.options.translationSize')}
          value={translationSize}
          onChange={size => settings.update({translationSize: size})}
          {...TRANSLATION_SIZE}
        />
      ) : (
        <Choice
          label={t('quran.options.view')}
          options={(['verses', 'recitation'] as const).map(value => ({
            value,
            label: t(`quran.options.${value}`),
          }))}
          value={readerView}
          onChange={view => settings.update({readerView: view})}
        />
      )}
      <Choice
        label={t('quran.options.translation')}
        options={[
          {value: 'off' as const, label: t('quran.options.off')},
          ...TRANSLATION_IDS.map(value => ({
            value,
            label: t(`quran.translations.${value}.name`),
          })),
        ]}
        value={showTranslation ? translation : 'off'}
        onChange={choice =>
          settings.update(
            choice === 'off'
              ? {showTranslation: false}
              : {showTranslation: true, translation: choice},
          )
        }
      />
      <AppearanceChoice />
      <AppText variant="caption" color="muted">
        {`${t('quran.options.gestures')} ${t(`quran.translations.${translation}.credit`)}.`}
      </AppText>
    </Sheet>
  );
}
