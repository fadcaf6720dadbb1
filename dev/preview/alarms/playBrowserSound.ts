import type {AudibleSound} from '../../../src/types/alarms';
import type {Unsubscribe} from '../../../src/types/store';

/** Plays the Android resource, which the preview server exposes at its root. */
export function playBrowserSound(
  sound: AudibleSound,
  onFinish?: () => void,
): Unsubscribe {
  const audio = new Audio(`/${sound}.ogg`);
  audio.onended = () => onFinish?.();
  // `play` rejects before the first user gesture, and when `pause` interrupts loading.
  audio.play().catch((error: Error) => console.info(error.message));
  return () => audio.pause();
}
