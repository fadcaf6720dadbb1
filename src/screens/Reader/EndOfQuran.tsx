import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useStartKhatm} from '../../components/khatm/useStartKhatm';
import {useOpenReader} from '../../components/quran/useOpenReader';
import {useServices} from '../../contexts/ServicesContext';
import {citationOf} from '../../domain/quran/structure';
import {useClock} from '../../hooks/useClock';
import {useStorePart} from '../../hooks/useStore';

/** Follows 114:6. Someone who only recited An-Nas is never offered a restart of the khatm in progress. */
export function EndOfQuran(): ReactElement {
  const {t} = useTranslation();
  const {readingHistory} = useServices();
  const openReader = useOpenReader();
  const startKhatm = useStartKhatm();
  const today = useClock('today');
  const khatm = useStorePart(readingHistory, progress => progress.khatm);
  const lastFinishDate = useStorePart(readingHistory, ({finishDates}) =>
    finishDates.at(-1),
  );
  const isFinishedToday = !khatm && lastFinishDate === today;
  return (
    <EmptyState
      icon="book-check-outline"
      title={t(
        isFinishedToday ? 'quran.khatm.finishedToday' : 'quran.reader.end',
      )}
      hint={t('quran.reader.endHint')}
    >
      {khatm ? (
        <Button
          kind="tonal"
          label={t('quran.khatm.resume', {citation: citationOf(khatm.verseId)})}
          onPress={() => openReader({verse: khatm.verseId})}
        />
      ) : (
        <Button
          icon="restart"
          label={t(
            isFinishedToday ? 'quran.khatm.startAnother' : 'quran.khatm.start',
          )}
          onPress={startKhatm}
        />
      )}
    </EmptyState>
  );
}
