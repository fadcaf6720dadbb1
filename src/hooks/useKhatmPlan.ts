import {ramadanOf} from '../domain/calendar/ramadan';
import {getPlanStatus, type PlanStatus} from '../domain/quran/reading/portion';
import type {Khatm} from '../types/reading';
import {useClock} from './useClock';
import {useHijriCalendar} from './useHijriCalendar';

/** Returns a function that gives a khatm's plan as it stands today, or null without a plan. */
export function useKhatmPlan(): (khatm: Khatm | null) => PlanStatus | null {
  const today = useClock('today');
  const calendar = useHijriCalendar();
  return khatm => {
    if (!khatm?.plan) {
      return null;
    }
    if (khatm.plan.kind === 'date') {
      const {finishDate} = khatm.plan;
      return getPlanStatus(khatm, {startDate: null, finishDate}, today);
    }
    const {first, last} = ramadanOf(khatm.plan.hijriYear, calendar);
    return getPlanStatus(khatm, {startDate: first, finishDate: last}, today);
  };
}
