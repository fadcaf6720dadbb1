import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {formatDistance} from '../../components/location/formatDistance';
import {SectionTitle} from '../../components/SectionTitle';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useIsFirstFrame} from '../../hooks/useIsFirstFrame';
import type {Coordinates} from '../../types/location';
import {
  MAX_MOSQUE_COUNT,
  SEARCH_RADIUS_M,
  type Mosque,
} from '../../types/mosque';
import {MosqueRow} from './MosqueRow';

interface Props {
  center: Coordinates;
  centerLabel: string;
  mosques: Mosque[];
}

/** The rows that fit below the map. The map and the other rows mount after the first frame. */
const INITIAL_ROW_COUNT = 4;

export function MosqueList({
  center,
  centerLabel,
  mosques,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {dark} = useTheme();
  const {device, mosques: mosqueService} = useServices();
  const isMapAvailable = device.useIsMapAvailable();
  const isFirstFrame = useIsFirstFrame();
  const rows = isFirstFrame ? mosques.slice(0, INITIAL_ROW_COUNT) : mosques;
  const distance = formatDistance(SEARCH_RADIUS_M);
  const count = mosques.length;
  if (count === 0) {
    return (
      <EmptyState
        icon="mosque"
        title={t('mosques.none.title', {distance})}
        hint={t('mosques.none.hint')}
      />
    );
  }
  return (
    <>
      {isMapAvailable && (
        <Card testID="mosque-map" tone="soft" flush style={styles.map}>
          {!isFirstFrame && (
            <device.MosqueMap
              origin={center}
              originLabel={centerLabel}
              mosques={mosques}
              isDark={dark}
              onSelect={mosqueService.openDirections}
            />
          )}
        </Card>
      )}
      <SectionTitle>
        {count === MAX_MOSQUE_COUNT
          ? t('mosques.nearest', {count})
          : t('mosques.count', {count, distance})}
      </SectionTitle>
      <Card flush>
        {rows.map((mosque, index) => (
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
