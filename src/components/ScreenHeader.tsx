import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsTab} from '../hooks/useIsTab';
import {column, space} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export interface ScreenHeaderProps {
  title: string | ReactElement;
  actions?: ReactNode;
}

/** A tab's large title, or a pushed screen's title beside its back button. */
export function ScreenHeader({
  title,
  actions,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const isTab = useIsTab();
  return (
    <View style={[styles.bar, isTab && styles.tabBar, {marginTop: top}]}>
      {!isTab && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText
            capped
            role="heading"
            variant={isTab ? 'title' : 'heading'}
            color="heading"
          >
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: space.xs,
  },
  tabBar: {minHeight: 64, paddingLeft: space.m},
  title: {flex: 1},
});
