import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BelowFold} from '../../components/BelowFold';
import {LanternEmblem} from '../../components/brand/LanternEmblem';
import {Card} from '../../components/Card';
import {MenuRow} from '../../components/MenuRow';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {useServices} from '../../contexts/ServicesContext';
import {space} from '../../theme';
import type {ScreenProps} from '../../types/routes';
import {CreditEntry} from './CreditEntry';
import {listCredits} from './credits';

const PRIVACY_PARAGRAPHS = [
  'storage',
  'mosqueSearch',
  'map',
  'deletion',
] as const;

export function AboutScreen({navigation}: ScreenProps<'About'>): ReactElement {
  const {t} = useTranslation();
  const {device} = useServices();
  return (
    <Screen title={t('settings.about.title')}>
      <View style={styles.appInfo}>
        <LanternEmblem size={132} />
        <AppText variant="title" color="heading">
          {t('common.appName')}
        </AppText>
        <AppText variant="small" align="center">
          {t('common.tagline')}
        </AppText>
        <AppText variant="small" color="muted">
          {t('settings.about.version', {version: device.appVersion})}
        </AppText>
      </View>

      <SectionTitle>{t('settings.about.privacyTitle')}</SectionTitle>
      <Card tone="soft">
        {PRIVACY_PARAGRAPHS.map(paragraph => (
          <AppText key={paragraph} variant="small">
            {t(`settings.about.privacy.${paragraph}`)}
          </AppText>
        ))}
      </Card>

      <SectionTitle>{t('settings.about.creditsTitle')}</SectionTitle>
      <Card flush>
        <MenuRow
          testID="about-licences"
          icon="code-tags"
          title={t('settings.about.licences.title')}
          detail={t('settings.about.licences.summary')}
          onPress={() => navigation.navigate('Licences')}
        />
      </Card>
      <BelowFold>
        {listCredits().map(credit => (
          <CreditEntry key={credit.title} {...credit} />
        ))}
      </BelowFold>
    </Screen>
  );
}

const styles = StyleSheet.create({
  appInfo: {alignItems: 'center', gap: space.xs},
});
