import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, Text} from 'react-native';
import {themedStyles} from '../../../hooks/themedStyles';
import {fonts} from '../../../theme';
import {usePageContext} from './PageContext';

interface Props {
  fontSize: number;
  scaleX: number;
  children: ReactNode;
}

/**
 * One run of text, centred in a box that is as wide as the page once scaled. The page's
 * margins are therefore inside the box, where they prevent both wrapping and clipping.
 */
export function LineText({fontSize, scaleX, children}: Props): ReactElement {
  const {width, lineHeight} = usePageContext().metrics;
  return (
    <Text
      allowFontScaling={false}
      textBreakStrategy="simple"
      style={[
        useStyles().text,
        {fontSize, lineHeight, width: width / scaleX, transform: [{scaleX}]},
      ]}
    >
      {children}
    </Text>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    text: {
      alignSelf: 'center',
      fontFamily: fonts.quran,
      color: colors.text,
      textAlign: 'center',
      writingDirection: 'rtl',
    },
  }),
);
