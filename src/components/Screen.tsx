import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsTab} from '../hooks/useIsTab';
import {column, space} from '../theme';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

interface Props extends ScreenHeaderProps {
  /** False when the children bring their own list. */
  scroll?: boolean;
  /** Stays in view below the content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A header over a centred column that is clear of the system bars and the keyboard. */
export function Screen({
  scroll = true,
  footer,
  children,
  ...header
}: Props): ReactElement {
  const {left, right, bottom} = useSafeAreaInsets();
  const insets = {
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: useIsTab() ? 0 : bottom,
  };
  return (
    <View style={[styles.fill, insets]}>
      {/* Edge-to-edge Android no longer resizes for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenHeader {...header} />
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.own}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  own: {...column, flex: 1},
  content: {
    ...column,
    flexGrow: 1,
    gap: space.m,
    paddingHorizontal: space.m,
    paddingTop: space.s,
    paddingBottom: space.l,
  },
  footer: {...column, gap: space.s, padding: space.m},
});
