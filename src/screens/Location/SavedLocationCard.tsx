import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useServices} from '../../contexts/ServicesContext';
import {formatCoordinates} from '../../domain/location/formatCoordinates';
import {useStore} from '../../hooks/useStore';

export function SavedLocationCard(): ReactElement {
  const {t} = useTranslation();
  const {lat, lng, placeName, locationSource} = useStore(
    useServices().settings,
  );
  return (
    <Card testID="saved-location">
      <AppText variant="captionStrong" color="primary">
        {t(`location.source.${locationSource}`)}
      </AppText>
      <AppText variant="heading" color="heading">
        {placeName}
      </AppText>
      {lat !== null && lng !== null && (
        <AppText selectable variant="small" color="muted">
          {formatCoordinates({lat, lng})}
        </AppText>
      )}
    </Card>
  );
}
