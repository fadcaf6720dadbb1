import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStartKhatm} from '../../components/khatm/useStartKhatm';
import {juzAndPage, verseTitle} from '../../components/quran/labels';
import {useOpenReader} from '../../components/quran/useOpenReader';
import {useServices} from '../../contexts/ServicesContext';
import {formatDate} from '../../domain/calendar/format';
import {useFocusedStore} from '../../hooks/useFocusedStore';
import {KhatmCard} from './KhatmCard';
import {ProgressCard} from './ProgressCard';
import {RecentRow} from './RecentRow';

/** Continue reading, the khatm and Recent. */
export function ReadingOverview(): ReactElement {
  const {t} = useTranslation();
  const openReader = useOpenReader();
  const startKhatm = useStartKhatm();
  const {lastPosition, khatm, finishDates, recents} = useFocusedStore(
    useServices().readingHistory,
  );
  const lastFinishDate = finishDates.at(-1);
  const isKhatmAtLastPosition = khatm?.verseId === lastPosition?.verseId;
  return (
    <>
      {lastPosition && !isKhatmAtLastPosition && (
        <ProgressCard
          testID="continue-reading"
          tone="deep"
          badge="book-open-page-variant"
          label={t('quran.continueReading')}
          title={verseTitle(lastPosition.verseId)}
          detail={juzAndPage(t, lastPosition.verseId)}
          onPress={() => openReader({verse: lastPosition.verseId})}
        />
      )}
      {khatm && (
        <KhatmCard khatm={khatm} isLastPosition={isKhatmAtLastPosition} />
      )}
      {!khatm && lastFinishDate !== undefined && (
        <ProgressCard
          testID="khatm"
          tone="plain"
          badge="check-decagram"
          label={t('quran.khatm.title')}
          title={t('quran.khatm.finishedOn', {
            date: formatDate(lastFinishDate, 'medium'),
          })}
          detail={t('quran.khatm.startAnotherHint')}
          onPress={startKhatm}
        />
      )}
      {!khatm && !lastPosition && (
        <ProgressCard
          tone="plain"
          badge="book-open-page-variant"
          title={t('quran.khatm.start')}
          detail={t('quran.khatm.startHint')}
          onPress={startKhatm}
        />
      )}
      <RecentRow recents={recents} />
    </>
  );
}
