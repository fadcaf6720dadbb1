import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {themedStyles} from '../hooks/themedStyles';
import {radius, space} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({icon, title, hint, children}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.disc}>
        <Icon name={icon} size={40} />
      </View>
      <AppText
        role="heading"
        variant="strong"
        color="heading"
        align="center"
        style={styles.words}
      >
        {title}
      </AppText>
      {hint ? (
        <AppText
          variant="small"
          color="muted"
          align="center"
          style={styles.words}
        >
          {hint}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    box: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.s,
      padding: space.l,
    },
    disc: {
      padding: space.l,
      marginBottom: space.s,
      borderRadius: radius.pill,
      backgroundColor: colors.tint,
    },
    words: {width: '100%', maxWidth: 420},
    actions: {marginTop: space.s, gap: space.s, maxWidth: '100%'},
  }),
);
