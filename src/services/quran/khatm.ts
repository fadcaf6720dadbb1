import isEqual from 'fast-deep-equal';
import {dateAt} from '../../domain/calendar/zones';
import {createKhatm, moveKhatm} from '../../domain/quran/reading/khatm';
import {citationOf} from '../../domain/quran/structure';
import {i18n} from '../../locales';
import type {CivilDate} from '../../types/prayer';
import type {VerseId} from '../../types/quran';
import type {Khatm, KhatmPlan, ReadingProgress} from '../../types/reading';
import type {Store, StoredRecord} from '../../types/store';
import type {Core} from '../core';

/** The khatm in progress, or null. Reading moves it through a `Sitting`. */
export interface KhatmService extends Store<Khatm | null> {
  /** Starts or moves the khatm, and offers Undo. */
  moveTo(verseId: VerseId): void;
  /** With a changed plan, today's portion starts at the khatm's verse. Does nothing without a khatm. */
  setPlan(plan: KhatmPlan | null): void;
  /** Offers Undo. */
  remove(): void;
}

export function createKhatmService(
  {notices, device: {clock}}: Core,
  record: StoredRecord<ReadingProgress>,
): KhatmService {
  const getKhatm = (): Khatm | null => record.get().khatm;
  const getToday = (): CivilDate => dateAt(clock.now(), clock.timeZone());

  return {
    get: getKhatm,
    subscribe: record.subscribe,
    moveTo(verseId) {
      const previous = getKhatm();
      record.update({khatm: moveKhatm(previous, verseId, getToday())});
      notices.show({
        text: i18n.t(previous ? 'quran.khatm.moved' : 'quran.khatm.started', {
          citation: citationOf(verseId),
        }),
        action: {
          label: i18n.t('common.undo'),
          run: () => record.update({khatm: previous}),
        },
      });
    },
    setPlan(plan) {
      const khatm = getKhatm();
      if (khatm && !isEqual(plan, khatm.plan)) {
        record.update({khatm: createKhatm(khatm.verseId, getToday(), plan)});
      }
    },
    remove() {
      const previous = getKhatm();
      record.update({khatm: null});
      notices.showRemoval(i18n.t('quran.khatm.removed'), () =>
        record.update({khatm: previous}),
      );
    },
  };
}
