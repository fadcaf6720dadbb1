import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Destination} from '../../../domain/quran/search/references/destinations';
import {
  endOfDivision,
  hizbOf,
  QUARTER_STARTS,
} from '../../../domain/quran/structure';
import {DivisionRow} from '../DivisionRow';
import {formatQuarter} from '../formatQuarter';
import {verseTitle} from '../labels';
import {NumberedRow} from '../NumberedRow';
import {SurahRow} from '../SurahRow';
import {VerseCard} from './VerseCard';

function QuarterRow({number}: {number: number}): ReactElement {
  const {t} = useTranslation();
  const firstVerseId = QUARTER_STARTS[number - 1];
  return (
    <NumberedRow
      testID={`result-quarter-${number}`}
      number={hizbOf(firstVerseId)}
      title={formatQuarter(t, firstVerseId)}
      detail={t('quran.span', {
        first: verseTitle(firstVerseId),
        last: verseTitle(endOfDivision(QUARTER_STARTS, number)),
      })}
      opens={firstVerseId}
    />
  );
}

interface Props {
  destination: Destination;
}

/** The surah, verse or part of the Quran that a query names. */
export function DestinationRow({destination}: Props): ReactElement {
  switch (destination.kind) {
    case 'surah': {
      const {surah} = destination;
      return <SurahRow testID={`result-surah-${surah.number}`} surah={surah} />;
    }
    case 'verse':
      return <VerseCard verseId={destination.verseId} />;
    case 'quarter':
      return <QuarterRow number={destination.number} />;
    default: {
      const {kind, number} = destination;
      return (
        <DivisionRow
          testID={`result-${kind}-${number}`}
          kind={kind}
          number={number}
        />
      );
    }
  }
}
