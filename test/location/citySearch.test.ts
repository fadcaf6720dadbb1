import fc from 'fast-check';
import {readSearchableCityTable} from '../../scripts/cities/readCityTable';
import {getCity} from '../../src/domain/cities/cityTable';
import {describeCity} from '../../src/domain/cities/describeCity';
import {searchCitiesByPrefix} from '../../src/domain/cities/prefixSearch';
import {suggestCities} from '../../src/services/location/suggestCities';
import {PROPERTY_OPTIONS} from './fixtures';

const table = readSearchableCityTable();
const cityArbitrary = fc
  .nat(table.names.length - 1)
  .map(id => getCity(table, id));

const formatCity = ({name, country}) => `${name}, ${country}`;
const searchCities = query => searchCitiesByPrefix(table, query);
const getSuggestions = query =>
  new Promise(resolve => suggestCities(table, query, resolve));

describe('spellings', () => {
  test.each([
    ['Mecca', 'Mecca, SA'],
    ['Makkah', 'Mecca, SA'],
    ['مكة', 'Mecca, SA'],
    ['مَكَّة المكرمة', 'Mecca, SA'],
    ['مکہ', 'Mecca, SA'],
    ['madinah', 'Medina, SA'],
    ['Tromso', 'Tromsø, NO'],
    ['  İSTANBUL ', 'Istanbul, TR'],
    ['sao paulo', 'São Paulo, BR'],
    ['muenchen', 'Munich, DE'],
    ['bombay', 'Mumbai, IN'],
    ['daressalaam', 'Dar es Salaam, TZ'],
    ['st louis', 'St. Louis, US'],
    ['nyc', 'New York City, US'],
    ['ঢাকা', 'Dhaka, BD'],
    ['کراچی', 'Karachi, PK'],
    ['Москва', 'Moscow, RU'],
    ['北京', 'Beijing, CN'],
    ['Kano', 'Kano, NG'],
    ['Dearborn', 'Dearborn, US'],
    ['jak', 'Jakarta, ID'],
    ['Qatar', 'Doha, QA'],
  ])('%p ranks %s first', (query, expected) => {
    expect(formatCity(searchCities(query)[0])).toBe(expected);
  });

  test.each(['', '  ', '|', '.*', '\n', '😀', '26000', '__proto__'])(
    '%p matches no city',
    query => {
      expect(searchCities(query)).toEqual([]);
    },
  );

  test('a query above the length limit matches no city', () => {
    expect(searchCities('London'.padEnd(101))).toEqual([]);
  });
});

describe('namesakes', () => {
  test.each([
    ['London', 'England, United Kingdom'],
    ['London, ON', 'Ontario, Canada'],
    ['hyderabad', 'Telangana, India'],
    ['hyderabad pakistan', 'Sindh, Pakistan'],
    ['Springfield IL', 'Illinois, United States'],
    ['birmingham usa', 'Alabama, United States'],
    ['tripoli leb', 'North Lebanon, Lebanon'],
  ])('%p ranks the city in %s first', (query, expectedArea) => {
    const results = searchCities(query);
    expect(describeCity(results[0], results)).toBe(expectedArea);
  });

  test.each([
    ['Kuwait', 'Kuwait City, KW'],
    ['Newcastle', 'Newcastle upon Tyne, GB'],
    ['Mexico', 'Mexico City, MX'],
    ['Santa Cruz', 'Santa Cruz de la Sierra, BO'],
    ['Stoke', 'Stoke-on-Trent, GB'],
    ['Geneva', 'Genève, CH'],
    ['Hama', 'Hamah, SY'],
    ['Lebanon', 'Beirut, LB'],
    ['Bahrain', 'Manama, BH'],
  ])('%p ranks %s, the largest with its suburbs, first', (query, expected) => {
    expect(formatCity(searchCities(query)[0])).toBe(expected);
  });

  test.each(['Bath', 'Male', 'Van', 'York'])(
    '%p ranks above larger cities whose names only contain it',
    name => {
      expect(searchCities(name)[0].name).toBe(name);
    },
  );

  test('namesakes in one region are described with coordinates', () => {
    const [london] = searchCities('London');
    const namesake = {...london, id: london.id + 1, lat: 53};
    expect(describeCity(namesake, [london, namesake])).toMatch(
      /^England, United Kingdom \(53.00°\sN, 0.13°\sW\)$/,
    );
  });

  test('any city is found by its name, region and country code', () => {
    fc.assert(
      fc.property(cityArbitrary, city => {
        const results = searchCities(
          `${city.name}, ${city.region}, ${city.country}`,
        );
        expect(results).toContainEqual(city);
      }),
      {...PROPERTY_OPTIONS, numRuns: 1000},
    );
  });
});

describe('typos', () => {
  test.each([
    ['lodnon', 'London, GB'],
    ['manchster', 'Manchester, GB'],
    ['jakrata', 'Jakarta, ID'],
    ['new yrok', 'New York City, US'],
    ['oslamabad', 'Islamabad, PK'],
    ['hydrabad pakistan', 'Hyderabad, PK'],
  ])('%p suggests %s first', async (query, expected) => {
    expect(formatCity((await getSuggestions(query))[0])).toBe(expected);
  });

  test('a query unlike any name has no suggestions', async () => {
    expect(await getSuggestions('zzzzqqq')).toEqual([]);
  });

  test('a cancelled search never reports a result', async () => {
    const onResult = jest.fn();
    const cancelSearch = suggestCities(table, 'manchster', onResult);
    await new Promise(resolve => setTimeout(resolve, 0));
    cancelSearch();
    await getSuggestions('manchster');
    expect(onResult).not.toHaveBeenCalled();
  });
});
