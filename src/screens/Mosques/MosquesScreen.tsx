import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {useOrigin} from '../../hooks/useOrigin';
import {useSavedLocation} from '../../hooks/useSavedLocation';
import type {NamedLocation} from '../../types/location';
import type {ScreenProps} from '../../types/routes';
import {MosqueFinder} from './MosqueFinder';
import {PrivacyNotice} from './PrivacyNotice';

/** A component of its own, so that a new fix does not re-render the screen around it. */
function RestartableFinder({
  location,
}: {
  location: NamedLocation;
}): ReactElement {
  const {origin, isFollowingDevice, followDevice} = useOrigin(location);
  const [attemptCount, setAttemptCount] = useState(0);
  const restartSearch = (): void => setAttemptCount(attemptCount + 1);
  return (
    <MosqueFinder
      // Each mount requests a fix if it needs one, and starts a new search.
      key={`${attemptCount} ${isFollowingDevice}`}
      origin={origin}
      needsFix={isFollowingDevice}
      onRetry={restartSearch}
      onRequestFix={() => {
        followDevice();
        restartSearch();
      }}
    />
  );
}

/** A location selected here is a route parameter, so it never moves the prayer times. */
export function MosquesScreen({route}: ScreenProps<'Mosques'>): ReactElement {
  const {t} = useTranslation();
  const savedLocation = useSavedLocation();
  return (
    <Screen title={t('mosques.title')}>
      <RestartableFinder location={route.params?.location ?? savedLocation} />
      <PrivacyNotice />
    </Screen>
  );
}
