import {READER_VIEWS} from '../../src/types/readerSettings';
import {createSimulatedReader, type SimulatedReader} from './simulatedReader';

const listCitations = (count: number, ayah: number) =>
  Array.from({length: count}, (_, index) => `${index + 3}:${ayah}`);

describe.each(READER_VIEWS)('in the %s view', view => {
  let reader: SimulatedReader;
  beforeEach(async () => {
    reader = await createSimulatedReader(view);
  });

  test('Al-Mulk on three nights is one entry, under its name', () => {
    for (let night = 0; night < 3; night += 1) {
      reader.readThrough('67:1', '67:30');
    }
    expect([...reader.getReadings(), ...reader.getLookups()]).toEqual([
      'Al-Mulk',
    ]);
  });

  test('a surah read in two sittings is one entry, under its name', () => {
    reader.read('18:1', '18:54');
    reader.readThrough('18:54', '18:110');
    expect(reader.getReadings()).toEqual(['Al-Kahf']);
  });

  test('scrolling a little past a surah’s end keeps its name', () => {
    reader.read('67:1', '68:3');
    expect(reader.getReadings()).toEqual(['Al-Mulk']);
  });

  test('a reading that goes well past a whole surah shows where it stopped', () => {
    reader.read('1:1', '2:25');
    expect(reader.getReadings()).toEqual(['2:25']);
  });

  test('neighbouring whole surahs are separate entries', () => {
    reader.readThrough('55:1', '55:78');
    reader.readThrough('56:1', '56:96');
    expect(reader.getReadings()).toHaveLength(2);
  });

  test('a surah opened where the previous one stopped is its own entry', () => {
    reader.read('18:1', '19:1');
    reader.readThrough('19:1', '19:98');
    expect(reader.getReadings()).toEqual(['Maryam', 'Al-Kahf']);
  });

  test.each([
    ['overlaps', '2:146'],
    ['continues', '2:172'],
  ])('a reading that %s another replaces it', (_, first) => {
    reader.read('2:142', '2:170');
    reader.read(first, '2:191');
    expect(reader.getReadings()).toEqual(['2:191']);
  });

  test('a side reading of a surah read on an earlier day keeps the longer reading', () => {
    reader.read('17:1', '19:12');
    reader.read('19:12', '20:13');
    reader.readThrough('18:1', '18:110');
    expect(reader.getReadings()).toEqual(['Al-Kahf', '20:13']);
  });

  test('look-ups, also within a reading, never evict it', () => {
    reader.read('2:142', '2:170');
    reader.lookUp('2:150', '2:170', ...listCitations(12, 20));
    expect(reader.getReadings()).toEqual(['2:170']);
  });

  test('the ten newest look-ups are kept', () => {
    const citations = listCitations(12, 20);
    reader.lookUp(...citations);
    expect(reader.getLookups()).toEqual(citations.slice(2).reverse());
  });

  test('the ten newest readings are kept', () => {
    listCitations(12, 1).forEach(first =>
      reader.read(first, first.replace(':1', ':30')),
    );
    expect(reader.getReadings().map(text => parseInt(text, 10))).toEqual([
      14, 13, 12, 11, 10, 9, 8, 7, 6, 5,
    ]);
  });

  test('a reading evicts no look-up while it is still under a page', () => {
    reader.lookUp(...listCitations(10, 20));
    reader.read('2:142', '2:170');
    expect(reader.getLookups()).toHaveLength(10);
  });

  test('a repeated look-up is one entry', () => {
    reader.lookUp('2:255', '112:1', '2:255');
    expect(reader.getLookups()).toEqual(['2:255', '112:1']);
  });

  test('opening a whole surah’s entry and leaving adds none', () => {
    reader.readThrough('67:1', '67:30');
    reader.lookUp('67:1');
    expect(reader.getLookups()).toEqual([]);
  });
});

test('a few verses read on from a reading move its entry', async () => {
  const reader = await createSimulatedReader();
  reader.read('2:142', '2:170');
  reader.read('2:170', '2:172');
  expect([reader.getReadings(), reader.getLookups()]).toEqual([['2:172'], []]);
});
