import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {AppText} from './AppText';
import {Segments} from './Segments';

/** Segments under their label. */
export function Choice<Value extends string | number>(
  props: ComponentProps<typeof Segments<Value>>,
): ReactElement {
  return (
    <View style={styles.choice}>
      <AppText variant="smallStrong" color="heading">
        {props.label}
      </AppText>
      <Segments {...props} />
    </View>
  );
}

const styles = StyleSheet.create({choice: {gap: space.s}});
