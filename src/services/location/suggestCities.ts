import type {SearchableCityTable} from '../../domain/cities/cityTable';
import {searchCitiesFuzzily} from '../../domain/cities/fuzzySearch';
import type {City} from '../../types/location';
import type {Unsubscribe} from '../../types/store';

/** Runs the typo-tolerant search in batches, without blocking input. The returned function cancels it. */
export function suggestCities(
  table: SearchableCityTable,
  query: string,
  onResult: (cities: City[]) => void,
): Unsubscribe {
  const search = searchCitiesFuzzily(table, query);
  let timer = setTimeout(runBatch, 0);
  function runBatch(): void {
    const batch = search.next();
    if (batch.done) {
      onResult(batch.value);
    } else {
      timer = setTimeout(runBatch, 0);
    }
  }
  return () => clearTimeout(timer);
}
