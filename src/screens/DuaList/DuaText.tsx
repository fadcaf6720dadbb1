import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {ArabicText} from '../../components/ArabicText';
import {useSetting} from '../../hooks/useSetting';

interface Props {
  ar: string;
  translit: string;
  en: string;
}

export function DuaText({ar, translit, en}: Props): ReactElement {
  const arabicSize = useSetting('arabicSize');
  return (
    <>
      <ArabicText size={arabicSize}>{ar}</ArabicText>
      <AppText color="primary">{translit}</AppText>
      <AppText color="heading">{en}</AppText>
    </>
  );
}
