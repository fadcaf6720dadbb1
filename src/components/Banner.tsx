import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  text: string;
  tone?: 'soft' | 'warning';
  actions?: {label: string; onPress(): void}[];
  testID?: string;
}

/** A message within a screen, with the ways to answer it. */
export function Banner({
  icon,
  text,
  tone = 'soft',
  actions,
  testID,
}: Props): ReactElement {
  const warning = tone === 'warning';
  return (
    <Card tone={tone} flush testID={testID}>
      <View style={styles.message}>
        <Icon name={icon} size={20} color={warning ? 'warning' : 'primary'} />
        <AppText
          variant="small"
          color={warning ? 'warning' : 'text'}
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
      {actions && (
        <View style={styles.actions}>
          {actions.map(action => (
            <Button key={action.label} kind="text" {...action} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: {flexDirection: 'row', gap: space.s, padding: space.m},
  text: {flex: 1},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -space.m,
  },
});
