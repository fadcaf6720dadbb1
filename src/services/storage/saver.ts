import {i18n} from '../../locales';
import type {Device} from '../../types/device';
import {reportFailure} from '../failures';
import type {Notices} from '../notices';

type Write = () => Promise<unknown>;

/**
 * Queues `write` and resolves to whether it succeeded. Calls made while `write` is still queued share
 * one run. A failed `write` shows a notice and runs again on Retry, on backgrounding and after the
 * next successful write, so it must be idempotent and read current state.
 */
export type Save = (write: Write) => Promise<boolean>;

export interface Saver {
  save: Save;
  /** Runs `task` once, between writes. A failure rejects and is not retried. */
  runExclusively<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Waits for the queued writes and refuses all later ones. */
  close(): Promise<void>;
}

export function createSaver(
  device: Pick<Device, 'lifecycle' | 'logError'>,
  notices: Notices,
): Saver {
  const queuedWrites = new Map<Write, Promise<boolean>>();
  const failedWrites = new Set<Write>();
  let queue: Promise<unknown> = Promise.resolve();
  let failureNoticeId = 0;
  let isClosed = false;

  function runExclusively<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    if (isClosed) {
      return Promise.reject(new Error('The saver is closed'));
    }
    const result = queue.then(task);
    queue = Promise.allSettled([result]);
    return result;
  }

  function retryFailedWrites(): void {
    failedWrites.forEach(save);
  }

  async function runWrite(write: Write): Promise<boolean> {
    queuedWrites.delete(write);
    try {
      await write();
    } catch (error) {
      failedWrites.add(write);
      failureNoticeId = reportFailure(
        {device, notices},
        {
          operation: 'Saving user data',
          error,
          text: i18n.t('common.saveFailed'),
          action: {label: i18n.t('common.retry'), run: retryFailedWrites},
        },
      );
      return false;
    }
    failedWrites.delete(write);
    if (failedWrites.size === 0) {
      notices.dismiss(failureNoticeId);
    }
    retryFailedWrites();
    return true;
  }

  function save(write: Write): Promise<boolean> {
    if (isClosed) {
      return Promise.resolve(false);
    }
    const result =
      queuedWrites.get(write) ?? runExclusively(() => runWrite(write));
    queuedWrites.set(write, result);
    return result;
  }

  // Space is freed in another app, so both leaving and returning are chances to retry.
  const subscriptions = [
    device.lifecycle.onBackground(retryFailedWrites),
    device.lifecycle.onForeground(retryFailedWrites),
  ];

  return {
    save,
    runExclusively,
    async close() {
      isClosed = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      await queue;
    },
  };
}
