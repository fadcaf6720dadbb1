import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BelowFold} from '../../components/BelowFold';
import {Card} from '../../components/Card';
import {MethodOfferBanner} from '../../components/location/MethodOfferBanner';
import {MenuRow} from '../../components/MenuRow';
import {AsrSchoolPicker} from '../../components/method/AsrSchoolPicker';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {useServices} from '../../contexts/ServicesContext';
import {useStore} from '../../hooks/useStore';
import {useTimesConfig} from '../../hooks/useTimesConfig';
import type {ScreenProps} from '../../types/routes';
import {BackupRows} from './BackupRows';
import {DeleteDataRow} from './DeleteDataRow';
import {DisplaySettings} from './DisplaySettings';
import {HijriAdjustmentSetting} from './HijriAdjustmentSetting';
import {SuhoorMarginSetting} from './SuhoorMarginSetting';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const {placeName, method} = useStore(settings);
  const config = useTimesConfig();
  return (
    <Screen title={t('settings.title')}>
      <MethodOfferBanner />

      <SectionTitle>{t('settings.sections.prayerTimes')}</SectionTitle>
      <Card flush>
        <MenuRow
          testID="settings-location"
          icon="map-marker"
          title={t('location.title')}
          detail={placeName}
          onPress={() => navigation.navigate('Location')}
        />
        <MenuRow
          testID="settings-method"
          icon="weather-sunset"
          title={t('times.method.title')}
          detail={t(`times.methods.${method}`)}
          onPress={() => navigation.navigate('Method')}
        />
        <MenuRow
          testID="settings-reminders"
          icon="bell-ring"
          title={t('settings.reminders')}
          onPress={() => navigation.navigate('Reminders')}
        />
      </Card>
      {config && (
        <AsrSchoolPicker
          config={config}
          onSelect={asrSchool => settings.update({asrSchool})}
        />
      )}

      <SectionTitle>{t('settings.sections.ramadan')}</SectionTitle>
      {config && <SuhoorMarginSetting config={config} />}
      <HijriAdjustmentSetting />

      <BelowFold>
        <SectionTitle>{t('settings.sections.display')}</SectionTitle>
        <DisplaySettings />

        <SectionTitle>{t('backup.section')}</SectionTitle>
        <Card flush>
          <BackupRows />
          <DeleteDataRow />
        </Card>

        <SectionTitle>{t('common.appName')}</SectionTitle>
        <Card flush>
          <MenuRow
            testID="settings-about"
            icon="information"
            title={t('settings.about.title')}
            detail={t('settings.about.summary')}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </BelowFold>
    </Screen>
  );
}
