import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, TOUCH_TARGET} from '../theme';
import {AppText} from './AppText';
import {Toggle} from './Toggle';

export function LabeledToggle(
  props: ComponentProps<typeof Toggle>,
): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="smallStrong" color="heading" style={styles.label}>
        {props.label}
      </AppText>
      <Toggle {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: TOUCH_TARGET,
  },
  label: {flex: 1},
});
