import {isDiskFullError} from '../domain/errors';
import {i18n} from '../locales';
import type {Device} from '../types/device';
import type {Notice, Notices} from './notices';

interface Failure extends Pick<Notice, 'text' | 'action'> {
  /** Names what failed, for the log. */
  operation: string;
  error: unknown;
}

/** Logs `error` and shows a sticky notice, which mentions a full disk only if it is one. Returns the notice's id. */
export function reportFailure(
  {device, notices}: {device: Pick<Device, 'logError'>; notices: Notices},
  {operation, error, text, action}: Failure,
): number {
  device.logError(operation, error);
  return notices.show({
    text: isDiskFullError(error)
      ? `${text} ${i18n.t('common.diskFull')}`
      : text,
    action,
    sticky: true,
  });
}
