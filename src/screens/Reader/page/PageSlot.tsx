import {memo, useDeferredValue, type ReactElement} from 'react';
import {View} from 'react-native';
import {Loading} from '../../../components/Loading';
import {getPageRange} from '../../../domain/quran/structure';
import {useEditionVerses} from '../../../hooks/useEditionVerses';
import {MushafPage, type PageProps} from './MushafPage';
import {usePageContext} from './PageContext';

interface Props extends PageProps {
  /** If false, the page renders at low priority. */
  isUrgent: boolean;
}

/** Holds a page's space in the pager while its text loads. */
export const PageSlot = memo(function MemoPageSlot({
  isUrgent,
  ...props
}: Props): ReactElement {
  const {width, height} = usePageContext().metrics;
  const {first, last} = getPageRange(props.page);
  const verseTexts = useEditionVerses('uthmani', first, last)?.map(
    ({text}) => text,
  );
  const isPrerendered = useDeferredValue(verseTexts !== undefined, false);
  return (
    <View aria-hidden={!props.isCurrent} style={{width, height}}>
      {verseTexts && (isUrgent || isPrerendered) && (
        <MushafPage {...props} verseTexts={verseTexts} />
      )}
      {!verseTexts && props.isCurrent && <Loading />}
    </View>
  );
});
