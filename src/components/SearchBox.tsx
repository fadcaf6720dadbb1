import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {themedStyles} from '../hooks/themedStyles';
import {CAPPED_FONT_SCALE, radius, space, TOUCH_TARGET} from '../theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface Props extends Omit<TextInputProps, 'onBlur'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchBox({label, onFocus, ...input}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused]}>
      <Icon name="magnify" color={focused ? 'primary' : 'muted'} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.artwork}
        maxFontSizeMultiplier={CAPPED_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setFocused(false)}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close"
          color="muted"
          label={t('common.clear')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors, cappedType}) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: space.m - space.xs,
      borderRadius: radius.l,
      borderWidth: 1,
      borderColor: colors.softBorder,
      backgroundColor: colors.surface,
    },
    focused: {borderColor: colors.primary},
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_TARGET,
      paddingHorizontal: space.s,
      fontFamily: cappedType.small.fontFamily,
      fontSize: cappedType.small.fontSize,
      color: colors.text,
      // The box's border shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  }),
);
