import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {AppText} from '../AppText';

const SIZE = 44;
const EIGHT_POINTED_STAR =
  'M22 2l5.9 5.9h8.2v8.2L42 22l-5.9 5.9v8.2h-8.2L22 42l-5.9-5.9H7.9v-8.2L2 22l5.9-5.9V7.9h8.2z';

/** A number inside an eight-pointed star. */
export function Rosette({number}: {number: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.box}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={styles.star}>
        <Path
          d={EIGHT_POINTED_STAR}
          fill={colors.soft}
          stroke={colors.artwork}
          strokeWidth={1.25}
          strokeLinejoin="round"
        />
      </Svg>
      <AppText capped variant="captionStrong" color="heading">
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  star: {position: 'absolute'},
});
