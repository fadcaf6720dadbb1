import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useServices} from '../../contexts/ServicesContext';
import type {AudibleSound} from '../../types/alarms';

/** Playback stops on unmount and when the app enters the background. */
export function SoundPreviewButton({
  sound,
}: {
  sound: AudibleSound;
}): ReactElement {
  const {t} = useTranslation();
  const {playSound, lifecycle} = useServices().device;
  const [isPlaying, setIsPlaying] = useState(false);
  useEffect(
    () => (isPlaying ? playSound(sound, () => setIsPlaying(false)) : undefined),
    [isPlaying, playSound, sound],
  );
  useEffect(
    () => lifecycle.onBackground(() => setIsPlaying(false)),
    [lifecycle],
  );
  return (
    <Button
      kind="tonal"
      icon={isPlaying ? 'stop' : 'play'}
      label={t(
        isPlaying ? 'alarms.settings.stop' : `alarms.settings.play.${sound}`,
      )}
      onPress={() => setIsPlaying(!isPlaying)}
    />
  );
}
