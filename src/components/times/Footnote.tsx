import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';

interface Props {
  icon: IconName;
  text: string;
  /** Limits font scaling, for a note that does not scroll. */
  capped?: boolean;
  testID?: string;
}

export function Footnote({icon, text, capped, testID}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color="muted" />
      <AppText
        capped={capped}
        testID={testID}
        variant="caption"
        color="muted"
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.s, padding: space.s},
  text: {flex: 1},
});
