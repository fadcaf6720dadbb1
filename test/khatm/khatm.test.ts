import {READER_VIEWS} from '../../src/types/readerSettings';
import {createSimulatedReader, type SimulatedReader} from './simulatedReader';

// Unless a test says otherwise, each verse that reading stops at starts a page, so that all views agree.
describe.each(READER_VIEWS)('in the %s view', view => {
  let reader: SimulatedReader;
  beforeEach(async () => {
    reader = await createSimulatedReader(view);
  });

  test('reading from Al-Fatihah into Al-Baqarah starts a khatm', () => {
    reader.read('1:1', '2:1');
    expect(reader.getKhatm()).toBe('2:1');
  });

  test.each([
    ['1:1', '1:7'],
    ['2:1', '2:25'],
    ['36:1', '36:3'],
  ])('reading %s to %s starts none', (first, last) => {
    reader.read(first, last);
    expect(reader.getKhatm()).toBeNull();
  });

  test('skimming from Al-Fatihah starts none', () => {
    reader.open('1:1').skimTo('2:62').leave();
    expect(reader.getKhatm()).toBeNull();
  });

  test('a side reading and look-ups leave it where it is', () => {
    reader.read('1:1', '2:25');
    reader.readThrough('18:1', '18:110');
    reader.lookUp('2:255', '24:35', '3:190', '55:13');
    expect(reader.getKhatm()).toBe('2:25');
  });

  test.each([
    ['1:1', '2:141', '2:142', '2:170'],
    ['2:253', '3:91', '3:93', '3:109'],
  ])(
    'after %s to %s, the next juz opened at %s carries it to %s',
    (first, last, nextJuz, stop) => {
      reader.moveKhatm(first);
      reader.readThrough(first, last);
      reader.read(nextJuz, stop);
      expect(reader.getKhatm()).toBe(stop);
    },
  );

  describe('with a khatm at 2:25', () => {
    beforeEach(() => reader.moveKhatm('2:25'));

    test('reading that starts before it carries it along', () => {
      reader.read('2:17', '2:30');
      expect(reader.getKhatm()).toBe('2:30');
    });

    test('reading that stays before it leaves it', () => {
      reader.read('1:1', '2:17');
      expect(reader.getKhatm()).toBe('2:25');
    });

    test('a look-up on its page leaves it', () => {
      reader.lookUp('2:28');
      expect(reader.getKhatm()).toBe('2:25');
    });

    test('less than a page of reading just after it leaves it', () => {
      reader.read('2:30', '2:36');
      expect(reader.getKhatm()).toBe('2:25');
    });

    test('a page of reading that starts exactly a page after it carries it', () => {
      reader.read('2:30', '2:38');
      expect(reader.getKhatm()).toBe('2:38');
    });

    test('reading that starts two pages after it leaves it', () => {
      reader.read('2:38', '2:70');
      expect(reader.getKhatm()).toBe('2:25');
    });

    test('it follows the position back', () => {
      reader.open('2:25').readTo('2:49').readTo('2:30').leave();
      expect(reader.getKhatm()).toBe('2:30');
    });

    test('it never goes behind where the sitting found it', () => {
      reader.open('2:25').readTo('2:38').readTo('2:6').leave();
      expect(reader.getKhatm()).toBe('2:25');
    });

    test('it never goes behind where it was when the app was backgrounded', () => {
      reader.open('2:25').readTo('2:49').suspend().readTo('2:30').leave();
      expect(reader.getKhatm()).toBe('2:49');
    });

    test.each(['2:102', '1:1'])(
      'a skim to %s keeps what was read before it',
      target => {
        const sitting = reader.open('2:25').readTo('2:38');
        reader.advanceClock(5000);
        sitting.skimTo(target).leave();
        expect(reader.getKhatm()).toBe('2:38');
      },
    );

    test('reading on after a skim over it leaves it', () => {
      reader.open('2:6').skimTo('2:62').readTo('2:84').leave();
      expect(reader.getKhatm()).toBe('2:25');
    });

    test('reciting the last surahs does not finish it', () => {
      reader.readThrough('109:1', '114:6');
      expect(reader.getKhatm()).toBe('2:25');
    });

    test('Undo reverts a move, and later reading does not repeat it', () => {
      const sitting = reader.open('18:5');
      reader.moveKhatm('18:5');
      reader.undo();
      sitting.readTo('18:21').leave();
      expect(reader.getKhatm()).toBe('2:25');
    });

    test('reading carries it on from where it was moved', () => {
      const sitting = reader.open('18:5');
      reader.moveKhatm('18:5');
      sitting.readTo('18:21').leave();
      expect(reader.getKhatm()).toBe('18:21');
    });
  });

  describe('after reading on until 114:6 is in view', () => {
    beforeEach(() => {
      reader.moveKhatm('106:1');
      reader.readThrough('106:1', '114:6');
    });

    test('the khatm is finished on that date', async () => {
      await reader.restart();
      expect(reader.getProgress()).toMatchObject({
        khatm: null,
        finishDates: ['2027-01-07'],
      });
    });

    test('the next read-through starts another', () => {
      reader.read('1:1', '2:6');
      expect(reader.getKhatm()).toBe('2:6');
    });
  });
});

test('sittings of one verse each carry the khatm', async () => {
  const reader = await createSimulatedReader();
  reader.moveKhatm('2:25');
  reader.read('2:25', '2:26');
  reader.read('2:26', '2:27');
  expect(reader.getKhatm()).toBe('2:27');
});

test('short sittings add up to the page that picks up the khatm', async () => {
  const reader = await createSimulatedReader();
  reader.moveKhatm('2:25');
  reader.read('2:29', '2:34');
  await reader.restart();
  reader.read('2:34', '2:39');
  expect(reader.getKhatm()).toBe('2:39');
});

test.each([
  [1100, '2:58'],
  [900, '2:25'],
])(
  'a page turn every %i ms leaves the khatm at %s',
  async (stepMs, expected) => {
    const reader = await createSimulatedReader('pages');
    reader.moveKhatm('2:25');
    reader.open('2:25').readTo('2:58', stepMs).leave();
    expect(reader.getKhatm()).toBe(expected);
  },
);

test('one swipe over the two short opening pages is not a skim', async () => {
  const reader = await createSimulatedReader('recitation');
  const sitting = reader.open('1:3');
  reader.advanceClock(20_000);
  sitting.skimTo('2:3').leave();
  expect(reader.getKhatm()).toBe('2:3');
});

test('setting the clock back during a sitting is not a skim', async () => {
  const reader = await createSimulatedReader('pages');
  const sitting = reader.open('1:1').readTo('2:6');
  reader.advanceClock(-3_600_000);
  sitting.readTo('2:38').leave();
  expect(reader.getKhatm()).toBe('2:38');
});
