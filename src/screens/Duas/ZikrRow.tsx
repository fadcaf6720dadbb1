import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ArabicText} from '../../components/ArabicText';
import {Icon} from '../../components/Icon';
import {ProgressRing} from '../../components/ProgressRing';
import {Tappable} from '../../components/Tappable';
import {useTheme} from '../../contexts/ThemeContext';
import {themedStyles} from '../../hooks/themedStyles';
import {useStore} from '../../hooks/useStore';
import type {ZikrCounter} from '../../services/duas/zikrCounters';
import {space} from '../../theme';

interface Props {
  counter: ZikrCounter;
  /** Draws a top border. */
  hasDivider: boolean;
}

export function ZikrRow({counter, hasDivider}: Props): ReactElement {
  const {t} = useTranslation();
  const {largeText} = useTheme();
  const navigation = useNavigation();
  const styles = useStyles();
  const {count, target} = useStore(counter);
  const {id, ar, translit} = counter.zikr;
  return (
    <Tappable
      testID={`zikr-${id}`}
      style={[styles.row, hasDivider && styles.divider]}
      onPress={() => navigation.navigate('Zikr', {zikrId: id})}
    >
      {!largeText && (
        <ProgressRing
          share={Math.min(1, count / target)}
          size={44}
          thickness={4}
        >
          <Icon name={count >= target ? 'check' : 'gesture-tap'} size={20} />
        </ProgressRing>
      )}
      <View style={styles.content}>
        <View style={styles.labels}>
          <AppText variant="smallStrong" color="heading">
            {translit}
          </AppText>
          <AppText variant="caption" color="muted">
            {t('duas.zikr.progress', {value: count, target})}
          </AppText>
        </View>
        <ArabicText size={22} color="primary" style={styles.arabic}>
          {ar}
        </ArabicText>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.m - space.xs,
      marginHorizontal: space.m,
      paddingVertical: space.m - space.xs,
    },
    divider: {borderTopWidth: 1, borderTopColor: colors.divider},
    content: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
    },
    labels: {maxWidth: '100%', gap: 2},
    arabic: {flexGrow: 1, maxWidth: '100%'},
  }),
);
