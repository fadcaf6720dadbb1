import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {ProgressRing} from '../../components/ProgressRing';
import {getShareRead} from '../../domain/quran/reading/khatm';
import type {VerseId} from '../../types/quran';
import {BADGE_SIZE} from './ProgressCard';

const COLORS_ON_DEEP = {color: 'lime', track: 'onDeepTrack'} as const;

interface Props {
  verseId: VerseId;
  isOnDeep: boolean;
}

export function KhatmRing({verseId, isOnDeep}: Props): ReactElement {
  const {t} = useTranslation();
  const share = getShareRead(verseId);
  return (
    <ProgressRing
      share={share}
      size={BADGE_SIZE}
      thickness={3}
      {...(isOnDeep && COLORS_ON_DEEP)}
    >
      <AppText
        capped
        variant="captionStrong"
        color={isOnDeep ? 'onDeep' : 'heading'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t('quran.khatm.percent', {percent: Math.floor(share * 100)})}
      </AppText>
    </ProgressRing>
  );
}
