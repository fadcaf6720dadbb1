import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSetting} from '../../hooks/useSetting';
import {space} from '../../theme';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import {Icon} from '../Icon';
import {MethodOfferBanner} from './MethodOfferBanner';
import {useLocationChangeOffer} from './useLocationChangeOffer';

/** Names the location of a timetable, with any offer to update it. It is fixed above a list, and scrolls if large text outgrows it. */
export function CalendarLocation(): ReactElement {
  const {t} = useTranslation();
  const offer = useLocationChangeOffer();
  const name = useSetting('placeName');
  return (
    <ScrollView
      testID="calendar-location"
      bounces={false}
      style={styles.container}
      contentContainerStyle={styles.content}
    >
      {offer ? (
        <Banner
          testID="location-change-offer"
          icon="map-marker-distance"
          tone="warning"
          text={t('location.change.shortText', {
            name,
            distanceKm: offer.distanceKm,
          })}
          actions={offer.actions}
        />
      ) : (
        <>
          <View style={styles.nameRow}>
            <Icon name="map-marker" size={16} />
            <AppText
              capped
              variant="smallStrong"
              color="primary"
              style={styles.name}
            >
              {t('location.timesFor', {name})}
            </AppText>
          </View>
          <MethodOfferBanner />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 0, flexShrink: 0, maxHeight: '60%'},
  content: {gap: space.s, paddingHorizontal: space.m, paddingBottom: space.s},
  nameRow: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  name: {flex: 1},
});
