import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Stepper} from '../../components/Stepper';
import {useServices} from '../../contexts/ServicesContext';
import {useSetting} from '../../hooks/useSetting';
import {MAX_FONT_SIZE} from '../../theme';
import {ARABIC_SIZE, TRANSLATION_SIZE} from '../../types/quran';
import {useTextLayout} from './useTextLayout';
import {useVerseContents} from './verseContent';
import {VerseTexts} from './VerseTexts';

/** 112:1, which is short enough to stay on one line. */
const SAMPLE_VERSE_ID = 6222;

const SIZE_SETTINGS = {
  arabicSize: {...ARABIC_SIZE, maxScaledSize: MAX_FONT_SIZE.arabic},
  translationSize: {
    ...TRANSLATION_SIZE,
    maxScaledSize: MAX_FONT_SIZE.translation,
  },
};

function SizeStepper({
  setting,
}: {
  setting: keyof typeof SIZE_SETTINGS;
}): ReactElement {
  const {t} = useTranslation();
  const {settings, device} = useServices();
  const {min, max, step, maxScaledSize} = SIZE_SETTINGS[setting];
  // With a large system text size, steps beyond the cap would change nothing.
  const cappedSize =
    Math.ceil(maxScaledSize / device.useFontScale() / step) * step;
  const effectiveMax = Math.max(min, Math.min(max, cappedSize));
  return (
    <Stepper
      label={t(`quran.options.${setting}`)}
      value={Math.min(useSetting(setting), effectiveMax)}
      min={min}
      max={effectiveMax}
      step={step}
      onChange={size => settings.update({[setting]: size})}
    />
  );
}

/** A sample verse as the reader shows it, and the steppers for its sizes. */
export function TextSizeOptions(): ReactElement {
  const layout = useTextLayout();
  const sample = useVerseContents(layout, SAMPLE_VERSE_ID)?.[0];
  return (
    <>
      {sample && (
        <Card tone="soft" testID="reading-sample">
          <VerseTexts isStandalone content={sample} layout={layout} />
        </Card>
      )}
      <SizeStepper setting="arabicSize" />
      {(layout.translationId || layout.showTransliteration) && (
        <SizeStepper setting="translationSize" />
      )}
    </>
  );
}
