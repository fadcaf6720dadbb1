import {i18n} from '../locales';
import type {Notices} from './notices';

type Write = () => Promise<unknown>;

/**
 * Runs a write after all earlier ones and resolves to whether it succeeded. A
 * failure is shown with Retry, which runs `write` again, so it should store
 * the state of that moment and be harmless to repeat.
 */
export type Save = (write: Write) => Promise<boolean>;

export interface Saver {
  save: Save;
  /** Waits for the writes under way and refuses all later ones. */
  close(): Promise<void>;
}

export function createSaver(notices: Notices): Saver {
  const failed = new Set<Write>();
  let queue: Promise<unknown> = Promise.resolve();
  let closed = false;

  const attempt = async (write: Write): Promise<boolean> => {
    try {
      await write();
      failed.delete(write);
      return true;
    } catch {
      failed.add(write);
      notices.show({
        text: i18n.t('common.saveFailed'),
        sticky: true,
        action: {
          label: i18n.t('common.retry'),
          run: () => failed.forEach(save),
        },
      });
      return false;
    }
  };

  const save: Save = write => {
    if (closed) {
      return Promise.resolve(false);
    }
    const done = queue.then(() => attempt(write));
    queue = done;
    return done;
  };

  return {
    save,
    async close() {
      closed = true;
      await queue;
    },
  };
}
