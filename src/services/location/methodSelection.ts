import {z} from 'zod';
import {methodOfCountry, METHODS} from '../../domain/times/methods';
import {METHOD_IDS, type MethodId} from '../../types/prayer';
import {DEFAULT_METHOD} from '../../types/settings';
import type {Store} from '../../types/store';
import type {Core} from '../core';

/** A change of country never changes the method; it creates an offer that persists until it is answered. */
export interface MethodSelection {
  offeredMethod: Store<MethodId | null>;
  /** Also clears the offer, so selecting the current method declines it. */
  selectMethod(method: MethodId): void;
  offerMethodForCountry(country: string | null): void;
}

const offerSchema = z.object({
  method: z.enum(METHOD_IDS).nullable().catch(null),
});

/** If `country` has no method of its own, the default replaces another country's method. */
function getRecommendedMethod(
  country: string | null,
  currentMethod: MethodId,
): MethodId {
  if (country === null) {
    return currentMethod;
  }
  const isNationalMethod = METHODS[currentMethod].countries.length > 0;
  return (
    methodOfCountry(country) ??
    (isNationalMethod ? DEFAULT_METHOD : currentMethod)
  );
}

export function openMethodSelection({
  settings,
  storage,
}: Core): MethodSelection {
  const offer = storage.openRecord({key: 'methodOffer', schema: offerSchema});
  return {
    offeredMethod: {get: () => offer.get().method, subscribe: offer.subscribe},
    selectMethod(method) {
      settings.update({method});
      offer.update({method: null});
    },
    offerMethodForCountry(country) {
      const {method} = settings.get();
      const recommended = getRecommendedMethod(country, method);
      offer.update({method: recommended === method ? null : recommended});
    },
  };
}
