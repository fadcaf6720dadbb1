import {METHOD_IDS, type MethodId, type Prayer} from '../../types/prayer';

/** Angles are degrees of the sun below the horizon. */
export interface Method {
  fajrAngle: number;
  /** Without one, Maghrib is at sunset. */
  maghribAngle?: number;
  /** An angle, or minutes after Maghrib. */
  isha: {angle: number} | {minutes: number; ramadanMinutes: number};
  /** Minutes added before rounding. Maghrib's covers the authority's latest value, not its mean. */
  margins: Partial<Record<Prayer, number>>;
  /** The authority rounds every time up, not only Maghrib. */
  roundsUp?: boolean;
  /** ISO codes of the countries where this is the usual method. */
  countries: string[];
}

export const METHODS: Record<MethodId, Method> = {
  MuslimWorldLeague: {
    fajrAngle: 18,
    isha: {angle: 17},
    margins: {dhuhr: 1},
    countries: [],
  },
  NorthAmerica: {
    fajrAngle: 15,
    isha: {angle: 15},
    margins: {dhuhr: 1},
    countries: ['US', 'CA'],
  },
  Egyptian: {
    fajrAngle: 19.5,
    isha: {angle: 17.5},
    margins: {dhuhr: 1},
    countries: ['EG'],
  },
  UmmAlQura: {
    fajrAngle: 18.5,
    isha: {minutes: 90, ramadanMinutes: 120},
    // The published tables round sunrise down and Dhuhr up.
    margins: {sunrise: -0.5, dhuhr: 0.5},
    countries: ['SA'],
  },
  Karachi: {
    fajrAngle: 18,
    isha: {angle: 18},
    margins: {dhuhr: 1},
    countries: ['PK', 'IN', 'BD', 'AF'],
  },
  Dubai: {
    fajrAngle: 18.2,
    isha: {angle: 18.2},
    margins: {sunrise: -3, dhuhr: 3, asr: 3, maghrib: 3},
    countries: ['AE'],
  },
  Kuwait: {
    fajrAngle: 18,
    isha: {angle: 17.5},
    margins: {},
    countries: ['KW'],
  },
  Qatar: {
    fajrAngle: 18,
    isha: {minutes: 90, ramadanMinutes: 90},
    margins: {fajr: -1, maghrib: 3},
    countries: ['QA'],
  },
  Singapore: {
    fajrAngle: 20,
    isha: {angle: 18},
    margins: {dhuhr: 1, maghrib: 1.5},
    roundsUp: true,
    countries: ['SG'],
  },
  Malaysia: {
    fajrAngle: 18,
    isha: {angle: 18},
    margins: {fajr: 2, sunrise: -1, dhuhr: 3, asr: 2, maghrib: 3, isha: 2},
    countries: ['MY'],
  },
  Indonesia: {
    fajrAngle: 20,
    isha: {angle: 18},
    margins: {fajr: 2, sunrise: -4, dhuhr: 3, asr: 2, maghrib: 3, isha: 2},
    roundsUp: true,
    countries: ['ID'],
  },
  Turkey: {
    fajrAngle: 18,
    isha: {angle: 17},
    margins: {sunrise: -7, dhuhr: 5, asr: 4, maghrib: 8},
    countries: ['TR'],
  },
  Tehran: {
    fajrAngle: 17.7,
    maghribAngle: 4.5,
    isha: {angle: 14},
    margins: {},
    countries: ['IR'],
  },
  MoonsightingCommittee: {
    fajrAngle: 18,
    isha: {angle: 18},
    margins: {dhuhr: 5, maghrib: 3},
    countries: [],
  },
};

/** The country's own method, if it has one. */
export function methodOfCountry(country: string | null): MethodId | undefined {
  return METHOD_IDS.find(id => METHODS[id].countries.includes(country ?? ''));
}
