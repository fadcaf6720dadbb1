import type {ComponentProps, ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {ArabicText} from '../../components/ArabicText';
import {useSetting} from '../../hooks/useSetting';

interface Props extends Pick<ComponentProps<typeof ArabicText>, 'font'> {
  ar: string;
  translit: string;
  en: string;
}

export function DuaText({ar, translit, en, font}: Props): ReactElement {
  const arabicSize = useSetting('arabicSize');
  return (
    <>
      <ArabicText font={font} size={arabicSize}>
        {ar}
      </ArabicText>
      <AppText color="primary">{translit}</AppText>
      <AppText color="heading">{en}</AppText>
    </>
  );
}
