import {isDiskFullError} from '../domain/errors';
import {i18n} from '../locales';

/** Appends the advice to free space to `text`, but only if `error` is a full disk. */
export function formatFailure(text: string, error: unknown): string {
  return isDiskFullError(error) ? `${text} ${i18n.t('common.diskFull')}` : text;
}
