import type {TFunction} from 'i18next';
import type {PlanStatus, Portion} from '../../domain/quran/reading/portion';

/** As "Today: pages 42–62 · 9 left". */
function formatPortion(t: TFunction, portion: Portion): string {
  const {firstPage, lastPage, unreadPageCount} = portion;
  const pages =
    firstPage === lastPage
      ? t('quran.khatm.portion.page', {firstPage})
      : t('quran.khatm.portion.pages', {firstPage, lastPage});
  return unreadPageCount === 0
    ? t('quran.khatm.portion.done', {pages})
    : t('quran.khatm.portion.unread', {pages, count: unreadPageCount});
}

export function formatPlanStatus(t: TFunction, status: PlanStatus): string {
  switch (status.kind) {
    case 'active':
      return formatPortion(t, status);
    case 'upcoming':
      return t('quran.khatm.plan.upcoming', {count: status.pagesPerDay});
    case 'expired':
      return t('quran.khatm.plan.expired', {count: status.unreadPageCount});
  }
}
