import {memo, useDeferredValue, type ReactElement} from 'react';
import {View} from 'react-native';
import {Loading} from '../../../components/Loading';
import {getPageRange} from '../../../domain/quran/structure';
import {useEditionVerses} from '../../../hooks/useEditionVerses';
import {MushafPage, type PageProps} from './MushafPage';
import {usePageContext} from './PageContext';

/** Holds a page's space in the pager while its text loads. Pages out of view render at low priority. */
export const PageSlot = memo(function MemoPageSlot(
  props: PageProps,
): ReactElement {
  const {width, height} = usePageContext().metrics;
  const {first, last} = getPageRange(props.page);
  const verseTexts = useEditionVerses('uthmani', first, last)?.map(
    ({text}) => text,
  );
  const isPrerendered = useDeferredValue(verseTexts !== undefined, false);
  return (
    <View aria-hidden={!props.isCurrent} style={{width, height}}>
      {verseTexts && (props.isCurrent || isPrerendered) && (
        <MushafPage {...props} verseTexts={verseTexts} />
      )}
      {!verseTexts && props.isCurrent && <Loading />}
    </View>
  );
});
