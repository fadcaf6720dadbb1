import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../components/Screen';
import {themedStyles} from '../../hooks/themedStyles';
import {radius, space, TOUCH_TARGET} from '../../theme';

const STEP_NUMBERS = [1, 2, 3] as const;

interface Props {
  stepNumber: (typeof STEP_NUMBERS)[number];
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with a progress indicator as its header title. */
export function StepScreen({
  stepNumber,
  footer,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const progress = (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.progress', {
        stepNumber,
        stepCount: STEP_NUMBERS.length,
      })}
      style={styles.progress}
    >
      {STEP_NUMBERS.map(segment => (
        <View
          key={segment}
          style={[styles.segment, segment <= stepNumber && styles.filled]}
        />
      ))}
    </View>
  );
  return (
    <Screen title={progress} footer={footer}>
      {children}
    </Screen>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    progress: {
      flexDirection: 'row',
      justifyContent: 'center',
      gap: space.s,
      // Offsets the back button, which centres the indicator on the screen.
      marginRight: TOUCH_TARGET,
    },
    segment: {
      width: space.xxl,
      height: 6,
      borderRadius: radius.pill,
      backgroundColor: colors.softBorder,
    },
    filled: {backgroundColor: colors.primary},
  }),
);
