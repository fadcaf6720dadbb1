import type {VerseId} from '../../../types/quran';
import {pagesBefore} from '../structure';

const PRECISION = 1e6;

/** The signed distance in Madani pages, rounded so that exactly one page compares equal to 1. */
export function countPagesBetween(from: VerseId, to: VerseId): number {
  return (
    Math.round((pagesBefore(to) - pagesBefore(from)) * PRECISION) / PRECISION
  );
}
