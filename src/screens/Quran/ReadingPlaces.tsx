import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useOpenReader} from '../../components/quran/useOpenReader';
import {useServices} from '../../contexts/ServicesContext';
import {isFinished, readThroughOf} from '../../domain/quran/places';
import {FIRST_VERSE} from '../../domain/quran/structure';
import {ContinueCard} from './ContinueCard';
import {PlaceRow} from './PlaceRow';

const ignoreChanges = (): (() => void) => () => {};

export function ReadingPlaces(): ReactElement | null {
  const {t} = useTranslation();
  const {readingPlaces} = useServices();
  const openReader = useOpenReader();
  // Under the reader the place is saved several times a second, with nobody to see it here.
  const places = useSyncExternalStore(
    useIsFocused() ? readingPlaces.subscribe : ignoreChanges,
    readingPlaces.get,
  );
  if (places.length === 0) {
    return null;
  }
  const [current, ...rest] = places;
  const readThrough = readThroughOf(places);
  const others = rest.filter(
    place => place.verse !== current.verse || place === readThrough,
  );
  const finished = [readThrough, current].find(
    place => place && isFinished(place),
  );
  return (
    <>
      <ContinueCard place={current} isReadThrough={current === readThrough} />
      {others.length > 0 && (
        <Card flush>
          {others.map(place => (
            <PlaceRow
              key={place.id}
              place={place}
              isReadThrough={place === readThrough}
            />
          ))}
        </Card>
      )}
      {finished && (
        <Button
          kind="tonal"
          icon="restart"
          label={t('quran.places.beginAgain')}
          onPress={() => {
            readingPlaces.beginAgain(finished.id);
            openReader({verse: FIRST_VERSE, place: finished.id});
          }}
        />
      )}
    </>
  );
}
