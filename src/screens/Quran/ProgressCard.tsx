import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Tappable} from '../../components/Tappable';
import {themedStyles} from '../../hooks/themedStyles';
import {radius, shadow, space} from '../../theme';

export const BADGE_SIZE = 44;

const TEXT_COLORS = {
  deep: {label: 'lime', title: 'onDeep', detail: 'onDeepMuted'},
  plain: {label: 'primary', title: 'heading', detail: 'muted'},
} as const;

interface Props {
  tone: keyof typeof TEXT_COLORS;
  badge: IconName | ReactElement;
  label?: string;
  title: string;
  detail: string;
  /** A second button, at the card's end. */
  action?: ReactNode;
  onPress(): void;
  testID?: string;
  contentTestID?: string;
}

/** A card at the top of the Quran tab that opens the reader. */
export function ProgressCard({
  tone,
  badge,
  label,
  title,
  detail,
  action,
  contentTestID,
  ...button
}: Props): ReactElement {
  const styles = useStyles();
  const textColors = TEXT_COLORS[tone];
  return (
    <View style={[styles.card, styles[tone]]}>
      <Tappable style={styles.button} {...button}>
        <View testID={contentTestID} style={styles.content}>
          {typeof badge === 'string' ? (
            <View style={[styles.disc, styles[`${tone}Disc`]]}>
              <Icon name={badge} color={textColors.label} />
            </View>
          ) : (
            badge
          )}
          <View style={styles.text}>
            {label !== undefined && (
              <AppText variant="captionStrong" color={textColors.label}>
                {label}
              </AppText>
            )}
            <AppText variant="strong" color={textColors.title}>
              {title}
            </AppText>
            <AppText variant="caption" color={textColors.detail}>
              {detail}
            </AppText>
          </View>
        </View>
      </Tappable>
      {action !== undefined && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = themedStyles(({colors, largeText}) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: space.m,
      borderRadius: radius.card,
      boxShadow: shadow.card,
    },
    deep: {backgroundColor: colors.deep},
    plain: {backgroundColor: colors.surface},
    button: {flex: 1},
    content: largeText
      ? {gap: space.s, padding: space.m}
      : {
          flexDirection: 'row',
          alignItems: 'center',
          gap: space.s + space.xs,
          minHeight: 72,
          paddingVertical: space.s,
          paddingLeft: space.s + space.xs,
        },
    text: {flexShrink: 1},
    disc: {
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
    deepDisc: {backgroundColor: colors.onDeepTrack},
    plainDisc: {backgroundColor: colors.tint},
    action: largeText
      ? {position: 'absolute', top: space.m, right: space.s}
      : {marginRight: space.xs},
  }),
);
