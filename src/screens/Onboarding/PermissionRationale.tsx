import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {useTheme} from '../../contexts/ThemeContext';
import {themedStyles} from '../../hooks/themedStyles';
import {radius, space} from '../../theme';

interface Props {
  icon: IconName;
  title: string;
  text: string;
}

export function PermissionRationale({icon, title, text}: Props): ReactElement {
  const {largeText} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {!largeText && (
        <View style={styles.iconBackground}>
          <Icon name={icon} size={64} color="lime" />
        </View>
      )}
      <AppText role="heading" variant="title" color="heading" align="center">
        {title}
      </AppText>
      <AppText align="center">{text}</AppText>
    </View>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignSelf: 'center',
      justifyContent: 'center',
      gap: space.m,
      width: '100%',
      maxWidth: 480,
      paddingHorizontal: space.s,
    },
    iconBackground: {
      alignSelf: 'center',
      padding: space.l,
      borderRadius: radius.pill,
      borderWidth: space.m,
      borderColor: colors.tint,
      backgroundColor: colors.deep,
    },
  }),
);
