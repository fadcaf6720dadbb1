import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TextInput, type TextInputProps} from 'react-native-paper';
import {themedStyles} from '../hooks/themedStyles';
import {radius, space} from '../theme';
import {AppText} from './AppText';

interface Props extends Omit<TextInputProps, 'label' | 'error' | 'theme'> {
  label: string;
  error?: string;
}

/** A text input under its label, with its error beside it. */
export function Field({label, error, ...input}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="smallStrong" color="heading">
        {label}
      </AppText>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={error !== undefined}
        style={styles.input}
        outlineStyle={styles.outline}
        {...input}
      />
      {error ? (
        <AppText role="alert" variant="small" color="danger">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({colors, type}) =>
  StyleSheet.create({
    field: {gap: space.xs},
    input: {backgroundColor: colors.surface, fontSize: type.body.fontSize},
    outline: {borderRadius: radius.m},
  }),
);
