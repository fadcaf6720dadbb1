import {i18n} from '../locales';
import type {Notices} from './notices';

type Write = () => Promise<unknown>;

/**
 * Queues `write` and resolves to whether it succeeded. A failed `write` shows a notice and runs
 * again on Retry or after the next successful write, so it must be idempotent and read current state.
 */
export type Save = (write: Write) => Promise<boolean>;

export interface Saver {
  save: Save;
  /** Waits for the writes under way and refuses all later ones. */
  close(): Promise<void>;
}

export function createSaver(notices: Notices): Saver {
  const failedWrites = new Set<Write>();
  let queue: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function retryFailedWrites(): void {
    const writes = [...failedWrites];
    failedWrites.clear();
    writes.forEach(enqueueWrite);
  }

  async function runWrite(write: Write): Promise<boolean> {
    try {
      await write();
    } catch {
      failedWrites.add(write);
      notices.show({
        text: i18n.t('common.saveFailed'),
        sticky: true,
        action: {label: i18n.t('common.retry'), run: retryFailedWrites},
      });
      return false;
    }
    failedWrites.delete(write);
    retryFailedWrites();
    return true;
  }

  function enqueueWrite(write: Write): Promise<boolean> {
    if (isClosed) {
      return Promise.resolve(false);
    }
    const result = queue.then(() => runWrite(write));
    queue = result;
    return result;
  }

  return {
    save: enqueueWrite,
    async close() {
      isClosed = true;
      await queue;
    },
  };
}
