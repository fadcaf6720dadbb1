import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {formatPlanStatus} from '../../components/khatm/formatPlanStatus';
import {juzAndPage, verseTitle} from '../../components/quran/labels';
import {useOpenReader} from '../../components/quran/useOpenReader';
import {Tappable} from '../../components/Tappable';
import {useKhatmPlan} from '../../hooks/useKhatmPlan';
import type {Khatm} from '../../types/reading';
import {KhatmRing} from './KhatmRing';
import {KhatmSheet} from './KhatmSheet';
import {ProgressCard} from './ProgressCard';

interface Props {
  khatm: Khatm;
  /** The khatm is at the last reading position, so this card is also Continue reading. */
  isLastPosition: boolean;
}

export function KhatmCard({khatm, isLastPosition}: Props): ReactElement {
  const {t} = useTranslation();
  const openReader = useOpenReader();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getStatus = useKhatmPlan();
  const status = getStatus(khatm);
  const {verseId} = khatm;
  const name = t('quran.khatm.title');
  const actionColor = isLastPosition ? 'lime' : 'primary';
  return (
    <>
      <ProgressCard
        testID={isLastPosition ? 'continue-reading' : undefined}
        contentTestID="khatm"
        tone={isLastPosition ? 'deep' : 'plain'}
        badge={<KhatmRing verseId={verseId} isOnDeep={isLastPosition} />}
        label={
          isLastPosition ? `${t('quran.continueReading')} · ${name}` : name
        }
        title={verseTitle(verseId)}
        detail={status ? formatPlanStatus(t, status) : juzAndPage(t, verseId)}
        onPress={() => openReader({verse: verseId})}
        action={
          <Tappable
            aria-label={t('quran.khatm.plan.title')}
            style={styles.planButton}
            onPress={() => setIsSheetOpen(true)}
          >
            <Icon name="calendar-edit" size={22} color={actionColor} />
            <AppText capped variant="captionStrong" color={actionColor}>
              {t('quran.khatm.plan.open')}
            </AppText>
          </Tappable>
        }
      />
      {isSheetOpen && (
        <KhatmSheet khatm={khatm} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  planButton: {alignItems: 'center', justifyContent: 'center'},
});
