import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {useRestoreFlow} from '../../components/backup/useRestoreFlow';
import {LanternEmblem} from '../../components/brand/LanternEmblem';
import {Button} from '../../components/Button';
import {useServices} from '../../contexts/ServicesContext';
import {themedStyles} from '../../hooks/themedStyles';
import {column, space} from '../../theme';
import {NightSky} from './NightSky';
import type {StepProps} from './routes';

const MAX_EMBLEM_SIZE = 300;
const EMBLEM_HEIGHT_RATIO = 0.35;

export function Welcome({navigation}: StepProps<'Welcome'>): ReactElement {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const isFocused = useIsFocused();
  const styles = useStyles();
  const {settings, requestNotificationPermission} = useServices();
  // Restored settings complete the onboarding, so its permission step is never shown.
  const restoreFlow = useRestoreFlow(
    () => settings.get().onboarded && requestNotificationPermission(),
  );
  return (
    <SafeAreaView style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollView
        tabIndex={0}
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.artwork}>
          <NightSky />
          <LanternEmblem
            size={Math.min(MAX_EMBLEM_SIZE, height * EMBLEM_HEIGHT_RATIO)}
          />
        </View>
        <View style={styles.section}>
          <AppText
            role="heading"
            variant="display"
            color="onDeep"
            align="center"
          >
            {t('common.appName')}
          </AppText>
          <AppText color="onDeep" align="center">
            {t('common.tagline')}
          </AppText>
          <AppText variant="small" color="onDeepMuted" align="center">
            {t('onboarding.privacySummary')}
          </AppText>
        </View>
      </ScrollView>
      <View style={[styles.section, styles.actions]}>
        <Button
          label={t('onboarding.start')}
          onPress={() => navigation.navigate('LocationStep')}
        />
        <Button
          kind="textOnDark"
          label={t('backup.restore.label')}
          onPress={restoreFlow.pickBackup}
        />
      </View>
      {restoreFlow.dialog}
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.night},
    content: {flexGrow: 1},
    artwork: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingTop: space.xxl,
    },
    section: {...column, gap: space.s, padding: space.l},
    actions: {paddingVertical: space.s},
  }),
);
