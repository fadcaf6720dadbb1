import {screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {StyleSheet} from 'react-native';
import {createTheme, MAX_FONT_SIZE} from '../../src/theme';
import {launchReaderWith, SCROLLING_VIEWS} from './support/readerViews';

test('a scaled font is in whole points, within its cap, and keeps its line spacing', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 12, max: 48}),
      fc.double({min: 0.8, max: 3.6, noNaN: true}),
      (size, fontScale) => {
        const {fontSize, lineHeight} = createTheme(
          false,
          fontScale,
          fontScale,
        ).scaleFont({fontFamily: 'any', size, lineSpacing: 2.1, maxSize: 60});
        expect([fontSize % 1, lineHeight % 1]).toEqual([0, 0]);
        expect(fontSize).toBeLessThanOrEqual(60);
        expect(lineHeight / fontSize).toBeGreaterThan(2.05);
      },
    ),
    {seed: 1448},
  );
});

describe.each(SCROLLING_VIEWS)('the %s view', readerView => {
  const getBasmalaSize = () =>
    StyleSheet.flatten(screen.getAllByTestId('basmala')[0].props.style)
      .fontSize;

  test.each([
    [28, 56],
    [48, MAX_FONT_SIZE.arabic],
  ])(
    'at double text size draws size %i at %i points',
    async (arabicSize, expectedSize) => {
      await launchReaderWith(
        '78:1',
        {readerView, arabicSize},
        {fontScale: '2'},
      );
      expect(getBasmalaSize()).toBe(expectedSize);
    },
  );

  test('leaves no text for the system to scale', async () => {
    await launchReaderWith('78:1', {readerView, showTransliteration: true});
    const sizedTexts = screen
      .getByTestId('reader-list')
      .findAll(
        ({type, props}) =>
          typeof type === 'string' &&
          StyleSheet.flatten(props.style)?.fontSize > 0,
      );
    expect(
      new Set(sizedTexts.map(text => text.props.allowFontScaling)),
    ).toEqual(new Set([false]));
  });
});
