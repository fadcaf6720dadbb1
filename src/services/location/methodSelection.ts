import {z} from 'zod';
import {recommendMethod} from '../../domain/location/methodOffer';
import {METHOD_IDS, type MethodId} from '../../types/prayer';
import type {Store} from '../../types/store';
import type {Core} from '../core';
import {deriveStore} from '../store';
import {openLocationRecord} from './locationRecord';

/** A change of country never changes the method; it creates an offer that persists until it is answered. */
export interface MethodSelection {
  offeredMethod: Store<MethodId | null>;
  /** True if the user has used `offeredMethod` before. */
  isPreviousMethodOffered: Store<boolean>;
  /** Also clears the offer, so selecting the current method declines it. */
  selectMethod(method: MethodId): void;
  handleCountryChange(
    fromCountry: string | null,
    toCountry: string | null,
  ): void;
}

const methodSchema = z.enum(METHOD_IDS);
const offerSchema = z.object({
  method: methodSchema.nullable().catch(null),
  /** One entry for each country that the user has left, most recent first. */
  history: z
    .array(z.object({country: z.string(), method: methodSchema}))
    .catch([]),
});

export function openMethodSelection(core: Core): MethodSelection {
  const {settings} = core;
  const offer = openLocationRecord(core, {
    key: 'methodOffer',
    schema: offerSchema,
  });
  return {
    offeredMethod: deriveStore(offer, ({method}) => method),
    isPreviousMethodOffered: deriveStore(offer, ({method, history}) =>
      history.some(entry => entry.method === method),
    ),
    selectMethod(method) {
      settings.update({method});
      offer.update({method: null});
    },
    handleCountryChange(fromCountry, toCountry) {
      const {method} = settings.get();
      let {history} = offer.get();
      // With an offer unanswered, `method` is not the user's choice for `fromCountry`.
      if (fromCountry !== null && offer.get().method === null) {
        history = [
          {country: fromCountry, method},
          ...history.filter(({country}) => country !== fromCountry),
        ];
      }
      const recommended =
        toCountry === null
          ? method
          : recommendMethod(toCountry, method, history);
      offer.update({
        method: recommended === method ? null : recommended,
        history,
      });
    },
  };
}
