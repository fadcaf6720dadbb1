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
  /** Sunrise and Maghrib allow for the dip of the horizon at the location's elevation. */
  usesElevation?: boolean;
  /** ISO codes of the countries where this is the usual method. No Maghrib there is earlier than this method's. */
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
    margins: {fajr: 2, sunrise: -3.5, dhuhr: 3, asr: 2, maghrib: 4, isha: 2},
    roundsUp: true,
    usesElevation: true,
    countries: ['ID'],
  },
  Turkey: {
    fajrAngle: 18,
    isha: {angle: 17},
    margins: {sunrise: -7, dhuhr: 5, asr: 4, maghrib: 8},
    countries: ['TR'],
  },
  Morocco: {
    fajrAngle: 19,
    isha: {angle: 17},
    margins: {fajr: -0.5, sunrise: -2.5, dhuhr: 5, maghrib: 4.25},
    usesElevation: true,
    countries: ['MA', 'EH'],
  },
  Algeria: {
    fajrAngle: 18,
    isha: {angle: 17},
    margins: {dhuhr: 1, asr: 1, maghrib: 5.5, isha: 1.5},
    countries: ['DZ'],
  },
  Tunisia: {
    fajrAngle: 18,
    isha: {angle: 18},
    margins: {fajr: -0.5, dhuhr: 7, maghrib: 4, isha: 0.5},
    countries: ['TN'],
  },
  Libya: {
    fajrAngle: 18.5,
    isha: {angle: 18.2},
    margins: {sunrise: -0.5, dhuhr: 3.5, maghrib: 4.5},
    countries: ['LY'],
  },
  Iraq: {
    fajrAngle: 18,
    isha: {angle: 17},
    margins: {dhuhr: 5, asr: 3.5, maghrib: 5.5},
    countries: ['IQ'],
  },
  Syria: {
    fajrAngle: 18,
    isha: {angle: 17},
    margins: {dhuhr: 1, asr: 1, maghrib: 4},
    countries: ['SY'],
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
    countries: ['GB'],
  },
};

const METHODS_BY_COUNTRY = new Map<string | null, MethodId>(
  METHOD_IDS.flatMap(id =>
    METHODS[id].countries.map(code => [code, id] as const),
  ),
);

/** The country's own method, if it has one. */
export function methodOfCountry(country: string | null): MethodId | undefined {
  return METHODS_BY_COUNTRY.get(country);
}
