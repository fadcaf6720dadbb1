import type {settings} from '../../locales/en/settings';

export type CreditId = keyof typeof settings.about.credits;

export interface CreditLink {
  /** A host name or licence identifier, which is not translated. */
  label: string;
  url: string;
}

/** The sources and licences of each credit, in display order. */
export const CREDIT_LINKS: Record<CreditId, CreditLink[]> = {
  quran: [{label: 'qurancomplex.gov.sa', url: 'https://qurancomplex.gov.sa'}],
  tanzil: [
    {label: 'tanzil.net', url: 'https://tanzil.net'},
    {label: 'CC BY 3.0', url: 'https://creativecommons.org/licenses/by/3.0/'},
  ],
  pageEdition: [],
  translations: [{label: 'ClearQuran.com', url: 'https://www.clearquran.com'}],
  duas: [],
  calculations: [],
  adhanRecording: [
    {label: 'Monajat', url: 'https://launchpad.net/monajat'},
    {
      label: 'GPL 2.0',
      url: 'https://www.gnu.org/licenses/old-licenses/gpl-2.0.html',
    },
  ],
  cities: [
    {label: 'geonames.org', url: 'https://www.geonames.org'},
    {label: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/'},
  ],
  mosques: [
    {
      label: 'openstreetmap.org',
      url: 'https://www.openstreetmap.org/copyright',
    },
  ],
  fonts: [{label: 'OFL 1.1', url: 'https://openfontlicense.org'}],
};
