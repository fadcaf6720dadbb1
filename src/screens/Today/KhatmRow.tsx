import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {formatPlanStatus} from '../../components/khatm/formatPlanStatus';
import {MenuRow} from '../../components/MenuRow';
import {useOpenReader} from '../../components/quran/useOpenReader';
import {useServices} from '../../contexts/ServicesContext';
import {citationOf} from '../../domain/quran/structure';
import {useFocusedStore} from '../../hooks/useFocusedStore';
import {useKhatmPlan} from '../../hooks/useKhatmPlan';

/** Today's portion of the khatm, if there is one. */
export function KhatmRow(): ReactElement | null {
  const {t} = useTranslation();
  const openReader = useOpenReader();
  const khatm = useFocusedStore(useServices().khatm);
  const getStatus = useKhatmPlan();
  const status = getStatus(khatm);
  if (!khatm || status?.kind !== 'active') {
    return null;
  }
  return (
    <Card flush>
      <MenuRow
        testID="today-khatm"
        icon={
          status.unreadPageCount === 0
            ? 'check-circle-outline'
            : 'book-open-page-variant-outline'
        }
        title={`${t('quran.khatm.title')} · ${citationOf(khatm.verseId)}`}
        detail={formatPlanStatus(t, status)}
        trailing={false}
        onPress={() => openReader({verse: khatm.verseId})}
      />
    </Card>
  );
}
