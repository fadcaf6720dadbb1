import {tokenizeName} from '../../src/domain/cities/searchKey';
import type {GeoName} from './geonames';
import type {RankedCity} from './urbanAreas';

/** Shorter leading words, such as "Al", "San" and "New", do not name a city. */
const MIN_SHORT_NAME_LENGTH = 4;

/** Abbreviations such as "NYC" are indexed only for cities of this size; most others are airport codes. */
const MIN_POPULATION_FOR_ABBREVIATION = 1_000_000;

/** Name prefixes that users abbreviate, expand or omit. */
const PREFIX_VARIANTS: [pattern: RegExp, replacement: string][] = [
  [/^sainte? /, 'st '],
  [/^st /, 'saint '],
  [/^fort /, 'ft '],
  [/^mount /, 'mt '],
  [/^ال/, ''],
];

/** A query for a country returns this many of its largest cities. */
const CITIES_PER_COUNTRY = 10;

const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  CD: ['DRC'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain'],
  NL: ['Holland'],
  PS: ['Palestine'],
  SA: ['KSA'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
};

function getCountryNames({country, countryName}: GeoName): string[] {
  return [countryName, ...(COUNTRY_ALIASES[country] ?? [])];
}

function shouldIndexName(alternateName: string, population: number): boolean {
  // In GeoNames, lower-case names are machine transliterations such as "lndn".
  const isTransliteration = /^[a-z]/.test(alternateName);
  const isAbbreviation = /^[A-Z]{2,4}$/.test(alternateName);
  return (
    !isTransliteration &&
    (!isAbbreviation || population >= MIN_POPULATION_FOR_ABBREVIATION)
  );
}

/** Returns the keys of the name and of its leading words, by which people shorten it: "Newcastle", "Kuwait". */
export function getPrimaryKeys({name}: GeoName): string[] {
  const words = tokenizeName(name);
  const shortNames = words
    .map((_, wordCount) => words.slice(0, wordCount).join(''))
    .filter(key => key.length >= MIN_SHORT_NAME_LENGTH);
  // Without spaces, "Dar es Salaam" and "Daressalaam" have the same key.
  return [words.join(''), ...shortNames];
}

/** Returns the search keys of `city`, except its primary keys. */
export function getAlternateKeys(city: RankedCity): string[] {
  const spellings = [
    city.name,
    ...(city.rankInCountry <= CITIES_PER_COUNTRY ? getCountryNames(city) : []),
    ...city.alternateNames.filter(name =>
      shouldIndexName(name, city.population),
    ),
  ].map(name => tokenizeName(name).join(' '));
  const variants = spellings.flatMap(spelling =>
    PREFIX_VARIANTS.map(([pattern, replacement]) =>
      spelling.replace(pattern, replacement),
    ),
  );
  const wordSuffixes = tokenizeName(city.name).map((_, index, words) =>
    words.slice(index).join(' '),
  );
  const keys = new Set(
    [...spellings, ...variants, ...wordSuffixes].map(text =>
      text.replaceAll(' ', ''),
    ),
  );
  getPrimaryKeys(city).forEach(key => keys.delete(key));
  return [...keys].filter(key => key.length > 1);
}

/** Returns the value of `Area.searchTerms`. */
export function getAreaSearchTerms(city: GeoName): string {
  const stateCode = city.country === 'US' ? city.regionCode : '';
  const words = tokenizeName(
    [city.region, stateCode, city.country, ...getCountryNames(city)].join(' '),
  );
  return [...new Set(words)].map(word => ` ${word}`).join('');
}
