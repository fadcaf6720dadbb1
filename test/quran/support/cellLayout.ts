import {parseTestId} from './citations';

const LINE_HEIGHT = 60;
const CHARACTERS_PER_LINE = 60;

const getText = node =>
  typeof node === 'string' ? node : node.children.map(getText).join('');

const findHosts = (node, testId: RegExp) =>
  node.findAll(
    ({type, props}) =>
      typeof type === 'string' && testId.test(props.testID ?? ''),
  );

/** Breaks a passage's Text into lines of equal length, and locates its verses on them. */
export function layOutPassage(passageText) {
  const lines = getText(passageText)
    .match(new RegExp(`.{1,${CHARACTERS_PER_LINE}}(?: |$)`, 'g'))
    .map((text, index) => ({
      text,
      y: index * LINE_HEIGHT,
      height: LINE_HEIGHT,
    }));
  const lineOffsets = lines.flatMap(({text, y}) => Array(text.length).fill(y));
  let characterIndex = 0;
  const verses = findHosts(passageText, /^verse-/).map(verse => {
    const offset = lineOffsets[characterIndex];
    characterIndex += `${getText(verse)} `.length;
    return {citation: parseTestId(verse.props.testID), offset};
  });
  return {
    verses,
    height: lines.length * LINE_HEIGHT,
    emitEvents() {
      passageText.props.onLayout({nativeEvent: {layout: {y: 0}}});
      passageText.props.onTextLayout({nativeEvent: {lines}});
    },
  };
}

function layOutVerseRow(cell) {
  const lineCount = 2 + Math.ceil(getText(cell).length / CHARACTERS_PER_LINE);
  return {
    verses: findHosts(cell, /^verse-/).map(verse => ({
      citation: parseTestId(verse.props.testID),
      offset: 0,
    })),
    height: lineCount * LINE_HEIGHT + (cell.props.style?.minHeight ?? 0),
    emitEvents() {},
  };
}

/** Gives a cell of the reader's list a height. `emitEvents` sends the layout events that a phone would. */
export function layOutCell(cell, width: number) {
  const [passageText] = findHosts(cell, /^passage-text$/);
  const content = passageText
    ? layOutPassage(passageText)
    : layOutVerseRow(cell);
  return {
    ...content,
    key: content.verses[0]?.citation ?? 'end',
    emitEvents() {
      content.emitEvents();
      cell.props.onLayout({
        nativeEvent: {layout: {width, height: content.height}},
      });
    },
  };
}
