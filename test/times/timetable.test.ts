import {spawnSync} from 'node:child_process';
import {createTimetable} from '../../scripts/timetableCsv';

const HEADER = 'lat,lng,zone,method,date';
const LONDON_ROW = '51.5074,-0.1278,Europe/London,MuslimWorldLeague,2027-02-09';
const INPUT = `${HEADER}\n${LONDON_ROW}`;
const EXPECTED_OUTPUT =
  'fajr,sunrise,dhuhr,asr,maghrib,isha\n05:33,07:26,12:16,14:38,17:08,18:51';

const convertText = (text: string) => createTimetable(Buffer.from(text));
const runCommand = (input: string) =>
  spawnSync('npm run -s timetable', {input, encoding: 'utf8', shell: true});

test('the command prints a header and a row of times', () => {
  expect(runCommand(INPUT)).toMatchObject({
    status: 0,
    stdout: `${EXPECTED_OUTPUT}\n`,
  });
});

test('the command prints only an error when any row is invalid', () => {
  expect(
    runCommand(`${INPUT}\n${LONDON_ROW.replace('51.5074', '91')}`),
  ).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(
      'line 3: lat is "91"; expected plain decimal degrees from -90 to 90',
    ),
  });
});

test.each([
  [
    'a BOM, mixed line endings and empty rows',
    `\ufeff${HEADER}\r\n\n${LONDON_ROW}\n,,,,\r\n`,
  ],
  [
    'semicolons and decimal commas',
    INPUT.replaceAll(',', ';').replaceAll('.', ','),
  ],
  ['tabs', INPUT.replaceAll(',', '\t')],
  ['upper case and spaces', INPUT.toUpperCase().replaceAll(',', ' , ')],
  [
    'a spaced method name',
    INPUT.replace('MuslimWorldLeague', 'Muslim World League'),
  ],
  ['Arabic digits', INPUT.replace('2027-02-09', '٢٠٢٧/٢/٩')],
  ['an extra column', `city,${HEADER}\n"London, UK",${LONDON_ROW}`],
])('accepts %s', (_, input) => {
  expect(convertText(input)).toBe(EXPECTED_OUTPUT);
});

test('the school column selects the Hanafi Asr', () => {
  expect(convertText(`${HEADER},school\n${LONDON_ROW},Hanafi`)).toBe(
    EXPECTED_OUTPUT.replace('14:38', '15:15'),
  );
});

test.each([
  ['lng', '-0.1278', '(0.1278)'],
  ['zone', 'Europe/London', 'London'],
  ['method', 'MuslimWorldLeague', 'MWL'],
  ['date', '2027-02-09', '09/02/2027'],
  ['date', '2027-02-09', '2027-02-30'],
  ['date', '2027-02-09', '1448-09-02'],
])(
  'names the line and the %s when %s is replaced by %s',
  (column, validValue, invalidValue) => {
    expect(() => convertText(INPUT.replace(validValue, invalidValue))).toThrow(
      `line 2: ${column} is "${invalidValue}"; expected`,
    );
  },
);

test('rejects input without a header', () => {
  expect(() => convertText(LONDON_ROW)).toThrow('0 "lat" columns');
});

test('rejects empty input', () => {
  expect(() => convertText('')).toThrow('no data rows');
});
