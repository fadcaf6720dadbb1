import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import {useTheme} from '../contexts/ThemeContext';
import type {ColorName} from '../theme';

interface Props {
  /** From 0 to 1. */
  share: number;
  size: number;
  thickness?: number;
  color?: ColorName;
  track?: ColorName;
  /** Shown in the middle. It should say in words what the ring shows. */
  children?: ReactNode;
}

export function ProgressRing({
  share,
  size,
  thickness = 5,
  color = 'artwork',
  track = 'softBorder',
  children,
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <CircularProgress
      size={size}
      width={thickness}
      fill={share * 100}
      rotation={0}
      lineCap="round"
      tintColor={colors[color]}
      backgroundColor={colors[track]}
    >
      {() => <View>{children}</View>}
    </CircularProgress>
  );
}
