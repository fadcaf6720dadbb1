import type {MethodId} from '../../types/prayer';
import {DEFAULT_METHOD} from '../../types/settings';
import {methodOfCountry, METHODS} from '../times/methods';

/** The method that was in use on leaving `country`. */
export interface CountryMethod {
  country: string;
  method: MethodId;
}

/** Moonsighting Committee is the United Kingdom's usual method, but it is defined for all latitudes. */
function isWorldwide(method: MethodId): boolean {
  return (
    METHODS[method].countries.length === 0 || method === 'MoonsightingCommittee'
  );
}

/** False for a national method that was used in its own country, which does not travel with the user. */
function isPersonalChoice({country, method}: CountryMethod): boolean {
  return isWorldwide(method) || method !== methodOfCountry(country);
}

/**
 * Returns the method last used in `country`, or else its national method, or else the user's most
 * recent personal choice. `history` is ordered most recent first.
 */
export function recommendMethod(
  country: string,
  currentMethod: MethodId,
  history: CountryMethod[],
): MethodId {
  return (
    history.find(entry => entry.country === country)?.method ??
    methodOfCountry(country) ??
    (isWorldwide(currentMethod)
      ? currentMethod
      : history.find(isPersonalChoice)?.method) ??
    DEFAULT_METHOD
  );
}
