import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {AsrSchoolPicker} from '../../components/method/AsrSchoolPicker';
import {MethodPicker} from '../../components/method/MethodPicker';
import {useServices} from '../../contexts/ServicesContext';
import {buildTimesSettings} from '../../domain/times/timesSettings';
import {useClock} from '../../hooks/useClock';
import {useHijriCalendar} from '../../hooks/useHijriCalendar';
import {useStore} from '../../hooks/useStore';
import type {StepProps} from './routes';
import {StepScreen} from './StepScreen';

export function MethodStep({
  navigation,
  route,
}: StepProps<'MethodStep'>): ReactElement {
  const {t} = useTranslation();
  const {location} = route.params;
  const settings = useStore(useServices().settings);
  const [method, setMethod] = useState(settings.method);
  const [asrSchool, setAsrSchool] = useState(settings.asrSchool);
  const selections = {...location, method, asrSchool};
  const config = {
    ...buildTimesSettings({...settings, ...selections}, useHijriCalendar()),
    zone: useClock('zone'),
  };
  return (
    <StepScreen stepNumber={2}>
      <AppText capped role="heading" variant="title" color="heading">
        {t('times.method.onboardingTitle', {name: location.placeName})}
      </AppText>
      <MethodPicker
        collapsed
        config={config}
        country={location.placeCountry}
        onSelect={setMethod}
      />
      <AsrSchoolPicker config={config} onSelect={setAsrSchool} />
      {/* Not a fixed footer, so that small screens cannot skip the Asr school unseen. */}
      <Button
        label={t('times.method.onboardingNext')}
        style={styles.nextButton}
        onPress={() => navigation.navigate('NotificationsStep', {selections})}
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({nextButton: {marginTop: 'auto'}});
