import {memo, useEffect, useReducer, useState, type ReactElement} from 'react';
import {Loading} from '../../components/Loading';
import {useServices} from '../../contexts/ServicesContext';
import {passageOf, versesOfPassage} from '../../domain/quran/passages';
import {LAST_VERSE} from '../../domain/quran/structure';
import {useSetting} from '../../hooks/useSetting';
import type {VerseId} from '../../types/quran';
import type {Store} from '../../types/store';
import {FlowingList} from './FlowingList';
import {PageView} from './page/PageView';
import type {ReaderActions} from './ReaderActions';
import {ReaderContext, type Reader, type TextLayout} from './ReaderContext';
import {useTextLayout} from './useTextLayout';
import {useVerseContents} from './verseContent';
import {VerseList} from './VerseList';

interface Props {
  position: Store<VerseId>;
  actions: ReaderActions;
}

const VERSES_PER_SCREEN = 8;

interface LaidOutProps extends Props {
  layout: TextLayout;
  isFlowing: boolean;
  onReflow(): void;
}

/** Opens at the reading position and reads `layout` once. */
function LaidOutText({
  position,
  actions,
  layout,
  isFlowing,
  onReflow,
}: LaidOutProps): ReactElement {
  const [reader] = useState((): Reader => ({
    ...actions,
    ...layout,
    startVerseId: position.get(),
  }));
  const {startVerseId} = reader;
  const {first, last} = isFlowing
    ? versesOfPassage(passageOf(startVerseId))
    : {
        first: startVerseId,
        last: Math.min(startVerseId + VERSES_PER_SCREEN, LAST_VERSE),
      };
  if (!useVerseContents(reader, first, last)) {
    return <Loading />;
  }
  const List = isFlowing ? FlowingList : VerseList;
  return (
    <ReaderContext value={reader}>
      <List onReflow={onReflow} />
    </ReaderContext>
  );
}

/** The verse and flowing views. A change of view or of the rows' sizes reopens the text at the reading position. */
function ScrollingText(props: Props & {isFlowing: boolean}): ReactElement {
  const {position, isFlowing} = props;
  const {prepareReader} = useServices();
  const layout = useTextLayout();
  const [reflowCount, countReflow] = useReducer(
    (count: number) => count + 1,
    0,
  );
  useEffect(
    () => position.subscribe(() => prepareReader(position.get())),
    [position, prepareReader],
  );
  return (
    <LaidOutText
      key={JSON.stringify([isFlowing, layout, reflowCount])}
      layout={layout}
      onReflow={countReflow}
      {...props}
    />
  );
}

export const ReaderText = memo(function MemoReaderText(
  props: Props,
): ReactElement {
  const view = useSetting('readerView');
  return view === 'pages' ? (
    <PageView {...props} />
  ) : (
    <ScrollingText isFlowing={view === 'recitation'} {...props} />
  );
});
