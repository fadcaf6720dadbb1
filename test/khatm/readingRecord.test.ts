import {DAY} from '../../src/domain/calendar/dates';
import {citationOf, pagesBefore} from '../../src/domain/quran/structure';
import {parseCitation} from '../quran/support/citations';
import format1Records from '../storage/fixtures/v1/keyValue.json';
import {createPhone} from '../support/phone';
import {createSimulatedReader, type SimulatedReader} from './simulatedReader';

function openRecord(record: object) {
  const phone = createPhone();
  phone.disk.records.set('reading', JSON.stringify(record));
  return createSimulatedReader('verses', phone);
}

/** Each place is `[from, verse, earlierPages]`, newest first. */
const openPlaces = (...places: [string, string, number?][]) =>
  openRecord({
    version: 1,
    places: places.map(([from, verse, earlierPages = 0], index) => ({
      id: index,
      from: parseCitation(from),
      verse: parseCitation(verse),
      furthest: parseCitation(verse),
      earlierPages,
      updatedAt: Date.parse('2027-01-05T12:00:00Z') - index * DAY,
    })),
  });

describe('format 1', () => {
  test('the fixture opens whole, also after a restart', async () => {
    const reader = await openRecord(format1Records.reading);
    await reader.restart();
    expect({
      position: citationOf(reader.getProgress().lastPosition!.verseId),
      khatm: reader.getKhatm(),
      readings: reader.getReadings(),
      lookups: reader.getLookups(),
    }).toEqual({
      position: '36:1',
      khatm: '4:23',
      readings: ['4:23'],
      lookups: ['36:1'],
    });
  });

  test('overlapping places all become recent entries', async () => {
    const reader = await openPlaces(['18:1', '18:30'], ['18:10', '18:60']);
    expect(reader.getReadings()).toEqual(['18:30', '18:60']);
  });

  test('a long reading that began elsewhere is not the khatm', async () => {
    const reader = await openPlaces(['18:1', '25:1'], ['1:1', '2:25']);
    expect(reader.getKhatm()).toBe('2:25');
  });

  test('a look at Al-Fatihah is not the khatm', async () => {
    expect((await openPlaces(['1:1', '1:4'])).getKhatm()).toBeNull();
  });

  test('a place that continued a read-through from 1:1 is the khatm', async () => {
    const earlierPages = pagesBefore(parseCitation('3:93'));
    const reader = await openPlaces(
      ['3:93', '4:10', earlierPages],
      ['1:1', '2:141'],
    );
    expect(reader.getKhatm()).toBe('4:10');
  });

  test('a read-through at 114:6 is a finished khatm', async () => {
    const reader = await openPlaces(['78:1', '114:6', 581], ['1:1', '77:50']);
    expect(reader.getProgress()).toMatchObject({
      khatm: null,
      finishDates: ['2027-01-05'],
    });
  });

  test('a damaged place loses only itself', async () => {
    const reader = await openRecord({
      version: 1,
      places: [{verse: 9999}, {verse: 262, from: 'x', updatedAt: 1e99}],
    });
    expect(reader.getLookups()).toEqual(['2:255']);
  });
});

test('the khatm’s verse survives damage to every other field', async () => {
  const reader = await openRecord({
    version: 2,
    lastPosition: 7,
    khatm: {verseId: 262, day: {date: 'soon'}, plan: {kind: 'weekly'}},
    finishDates: {},
    recents: [],
  });
  expect(reader.getKhatm()).toBe('2:255');
});

describe('restoring a backup', () => {
  let source: SimulatedReader;
  let target: SimulatedReader;
  let backupText: string;

  async function restoreBackup(reader: SimulatedReader) {
    const {backups} = reader.getServices();
    await backups.restoreBackup(
      await backups.readBackup({
        byteCount: backupText.length,
        readText: async () => backupText,
      }),
    );
  }

  beforeEach(async () => {
    source = await createSimulatedReader();
    target = await createSimulatedReader();
    source.moveKhatm('78:1');
    source.read('78:1', '79:16');
    source.getServices().khatm.setPlan({kind: 'ramadan', hijriYear: 1448});
    source.lookUp('2:255');
    backupText = (await source.getServices().backups.exportBackup()).text;
  });

  test('a new phone gets the whole record', async () => {
    await restoreBackup(target);
    expect(target.getProgress()).toEqual(source.getProgress());
  });

  test.each([
    ['2:25', '79:16'],
    ['90:1', '90:1'],
  ])('a khatm at %s becomes %s', async (current, expected) => {
    target.moveKhatm(current);
    await restoreBackup(target);
    expect(target.getKhatm()).toBe(expected);
  });

  test('a khatm finished since the backup does not replace the next one', async () => {
    source.readThrough('79:16', '114:6');
    source.read('1:1', '2:25');
    await restoreBackup(source);
    expect(source.getKhatm()).toBe('2:25');
  });

  test('recent entries of both phones are kept, newest first', async () => {
    target.advanceClock(DAY);
    target.lookUp('24:35');
    await restoreBackup(target);
    expect(target.getLookups()).toEqual(['24:35', '2:255']);
  });

  test('a second restore changes nothing', async () => {
    target.read('1:1', '2:25');
    await restoreBackup(target);
    const progress = target.getProgress();
    await restoreBackup(target);
    expect(target.getProgress()).toEqual(progress);
  });
});
