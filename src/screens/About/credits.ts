import {listEditionCredits} from '../../domain/quran/editions/registry';
import {i18n} from '../../locales';
import type {settings} from '../../locales/en/settings';

type CreditId = keyof typeof settings.about.credits;

interface CreditLink {
  /** A host name or licence identifier, which is not translated. */
  label: string;
  url: string;
}

export interface Credit {
  title: string;
  paragraphs: string[];
  links: readonly CreditLink[];
}

/** The sources and licences of each credit, in display order. */
const CREDIT_LINKS: Record<CreditId, CreditLink[]> = {
  pageEdition: [],
  duas: [],
  calculations: [],
  adhanRecording: [
    {label: 'CC0', url: 'https://creativecommons.org/publicdomain/zero/1.0/'},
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

/** The Quran's editions, then all other content. */
export function listCredits(): Credit[] {
  const editionCredits = listEditionCredits().map(
    ({title, credits, terms, links}) => ({
      title,
      paragraphs: [...new Set(credits), terms],
      links,
    }),
  );
  const otherCredits = (Object.keys(CREDIT_LINKS) as CreditId[]).map(id => ({
    title: i18n.t(`settings.about.credits.${id}.title`),
    paragraphs: [i18n.t(`settings.about.credits.${id}.text`)],
    links: CREDIT_LINKS[id],
  }));
  return [...editionCredits, ...otherCredits];
}
