import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {themedStyles} from '../../hooks/themedStyles';
import {radius, space, TOUCH_TARGET} from '../../theme';
import {AppText} from '../AppText';
import {Tappable, type TappableProps} from '../Tappable';

const GRID_GAP = space.s;
export const GRID_ROW_HEIGHT = TOUCH_TARGET + GRID_GAP;
export const gridRowStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: GRID_GAP,
  height: GRID_ROW_HEIGHT,
} as const;

interface Props extends Pick<
  TappableProps,
  'aria-label' | 'onPress' | 'testID'
> {
  label: string;
  detail?: string;
  /** It holds the reading position. */
  isCurrent: boolean;
}

/** A verse, page or quarter in a grid. It shares the width of its row equally. */
export function GridButton({
  label,
  detail,
  isCurrent,
  ...tappable
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      accessibilityState={{selected: isCurrent}}
      style={[styles.button, isCurrent && styles.current]}
      {...tappable}
    >
      <AppText
        capped
        variant={detail ? 'captionStrong' : 'smallStrong'}
        color={isCurrent ? 'onPrimary' : 'heading'}
      >
        {label}
      </AppText>
      {detail ? (
        <AppText
          capped
          variant="caption"
          color={isCurrent ? 'onPrimary' : 'muted'}
        >
          {detail}
        </AppText>
      ) : null}
    </Tappable>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    button: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.m,
      borderWidth: 1,
      borderColor: colors.softBorder,
      backgroundColor: colors.soft,
    },
    current: {borderColor: colors.primary, backgroundColor: colors.primary},
  }),
);
