import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {LanternEmblem} from '../../components/brand/LanternEmblem';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {useServices} from '../../contexts/ServicesContext';
import {space} from '../../theme';
import {CreditEntry} from './CreditEntry';
import {CREDIT_LINKS, type CreditId} from './credits';

const PRIVACY_PARAGRAPHS = [
  'storage',
  'mosqueSearch',
  'map',
  'deletion',
] as const;
const CREDIT_IDS = Object.keys(CREDIT_LINKS) as CreditId[];

export function AboutScreen(): ReactElement {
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
      {CREDIT_IDS.map(id => (
        <CreditEntry key={id} id={id} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  appInfo: {alignItems: 'center', gap: space.xs},
});
