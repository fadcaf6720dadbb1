import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {formatDistance} from '../../components/qibla/formatDistance';
import {SectionTitle} from '../../components/SectionTitle';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import type {Origin} from '../../hooks/useOrigin';
import {
  MAX_MOSQUE_COUNT,
  SEARCH_RADIUS_M,
  type Mosque,
} from '../../types/mosque';
import {MosqueRow} from './MosqueRow';

interface Props {
  origin: Origin;
  mosques: Mosque[];
}

export function MosqueList({origin, mosques}: Props): ReactElement {
  const {t} = useTranslation();
  const {dark} = useTheme();
  const {device, mosques: mosqueService} = useServices();
  const isMapAvailable = device.useIsMapAvailable();
  const distance = formatDistance(SEARCH_RADIUS_M);
  const count = mosques.length;
  if (count === 0) {
    return (
      <EmptyState
        icon="mosque"
        title={t('qibla.mosques.none.title', {distance})}
        hint={t('qibla.mosques.none.hint')}
      />
    );
  }
  return (
    <>
      {isMapAvailable && (
        <Card testID="mosque-map" tone="soft" flush style={styles.map}>
          <device.MosqueMap
            origin={origin}
            originLabel={origin.name}
            mosques={mosques}
            isDark={dark}
            onSelect={mosqueService.openDirections}
          />
        </Card>
      )}
      <SectionTitle>
        {count === MAX_MOSQUE_COUNT
          ? t('qibla.mosques.nearest', {count})
          : t('qibla.mosques.count', {count, distance})}
      </SectionTitle>
      <Card flush>
        {mosques.map((mosque, index) => (
          <MosqueRow
            key={mosque.placeId}
            mosque={mosque}
            hasDivider={index > 0}
            onSelect={mosqueService.openDirections}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({map: {height: 240, overflow: 'hidden'}});
