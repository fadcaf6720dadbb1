import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {ProgressRing} from '../../components/ProgressRing';
import {progressOf} from '../../domain/quran/places';
import type {ReadingPlace} from '../../types/reading';

const ON_DEEP = {size: 64, color: 'lime', track: 'onDeepTrack'} as const;
const ON_CARD = {size: 44, thickness: 3} as const;

export function ReadThroughRing({
  place,
  onDeep,
}: {
  place: ReadingPlace;
  onDeep?: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const share = progressOf(place);
  return (
    <ProgressRing share={share} {...(onDeep ? ON_DEEP : ON_CARD)}>
      <AppText
        capped
        variant="captionStrong"
        color={onDeep ? 'onDeep' : 'heading'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t('quran.places.percent', {percent: Math.floor(share * 100)})}
      </AppText>
    </ProgressRing>
  );
}
