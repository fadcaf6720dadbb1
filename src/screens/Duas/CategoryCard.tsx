import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Tappable} from '../../components/Tappable';
import {themedStyles} from '../../hooks/themedStyles';
import {radius, shadow, space} from '../../theme';
import type {DuaCategory} from '../../types/duas';

const ICONS: Record<DuaCategory, IconName> = {
  ramadan: 'star-crescent',
  suhoorIftar: 'weather-sunset',
  daily: 'white-balance-sunny',
  afterPrayer: 'mosque',
};

export function CategoryCard({
  category,
}: {
  category: DuaCategory;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Tappable
      testID={`duas-${category}`}
      style={styles.card}
      onPress={() => navigation.navigate('DuaList', {category})}
    >
      <View style={styles.iconBadge}>
        <Icon name={ICONS[category]} color="lime" />
      </View>
      <AppText variant="strong" color="heading">
        {t(`duas.lists.${category}.title`)}
      </AppText>
      <AppText variant="caption" color="muted">
        {t(`duas.lists.${category}.detail`)}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(({colors, largeText}) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      flexBasis: largeText ? '100%' : '40%',
      gap: 2,
      padding: space.m,
      borderRadius: radius.card,
      backgroundColor: colors.tint,
      boxShadow: shadow.card,
    },
    iconBadge: {
      alignSelf: 'flex-start',
      marginBottom: space.s,
      padding: space.s + 2,
      borderRadius: radius.pill,
      backgroundColor: colors.deep,
    },
  }),
);
