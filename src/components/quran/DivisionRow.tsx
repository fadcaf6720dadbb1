import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DIVISION_STARTS,
  endOfDivision,
  type Division,
} from '../../domain/quran/structure';
import {verseTitle} from './labels';
import {NumberedRow} from './NumberedRow';
import {QuarterGrid} from './QuarterGrid';

interface Props {
  kind: Division;
  number: number;
  testID: string;
}

/** A juz, hizb or page in a list. A juz also lists its hizbs and quarters. */
export function DivisionRow({kind, number, testID}: Props): ReactElement {
  const {t} = useTranslation();
  const starts = DIVISION_STARTS[kind];
  const first = starts[number - 1];
  return (
    <>
      <NumberedRow
        testID={testID}
        number={number}
        title={t(`quran.${kind}`, {number})}
        detail={t('quran.span', {
          first: verseTitle(first),
          last: verseTitle(endOfDivision(starts, number)),
        })}
        opens={first}
      />
      {kind === 'juz' && <QuarterGrid juz={number} />}
    </>
  );
}
