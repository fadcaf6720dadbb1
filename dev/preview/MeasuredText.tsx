import {useRef, type ReactElement} from 'react';
import {Text, type TextLayoutEvent, type TextProps} from 'react-native';
import {useTextPresses} from './useTextPresses';

type Line = Pick<
  TextLayoutEvent['nativeEvent']['lines'][number],
  'text' | 'y' | 'height'
>;

function linesOf(element: HTMLElement): Line[] {
  const height = parseFloat(getComputedStyle(element).lineHeight);
  const origin = element.getBoundingClientRect().top;
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const lines: Line[] = [];
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    for (const word of (node.textContent ?? '').matchAll(/[^ ]+/g)) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const {top, bottom} = range.getClientRects()[0];
      const y = Math.floor(((top + bottom) / 2 - origin) / height) * height;
      const line = lines.at(-1);
      if (line?.y === y) {
        line.text += `${word[0]} `;
      } else {
        lines.push({text: `${word[0]} `, y, height});
      }
    }
  }
  return lines;
}

/** Gives react-native-web's Text the events that it lacks: `onTextLayout`, `onPressIn` and `onLongPress`. */
export function MeasuredText({
  onTextLayout,
  onLayout,
  ...props
}: TextProps): ReactElement {
  const presses = useTextPresses(props);
  const text = useRef<Text & HTMLElement>(null);
  const measure: TextProps['onLayout'] = event => {
    onLayout?.(event);
    if (text.current?.offsetHeight) {
      onTextLayout?.({
        nativeEvent: {lines: linesOf(text.current)},
      } as TextLayoutEvent);
    }
  };
  return (
    <Text
      ref={text}
      onLayout={onTextLayout ? measure : onLayout}
      {...props}
      {...presses}
    />
  );
}
