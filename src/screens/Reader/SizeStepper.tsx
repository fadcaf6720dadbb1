import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Stepper} from '../../components/Stepper';
import {useServices} from '../../contexts/ServicesContext';
import {useSetting} from '../../hooks/useSetting';
import {MAX_FONT_SIZE} from '../../theme';
import {ARABIC_SIZE, TRANSLATION_SIZE} from '../../types/quran';

const SIZE_SETTINGS = {
  arabicSize: {...ARABIC_SIZE, maxScaledSize: MAX_FONT_SIZE.arabic},
  translationSize: {
    ...TRANSLATION_SIZE,
    maxScaledSize: MAX_FONT_SIZE.translation,
  },
};

export function SizeStepper({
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
