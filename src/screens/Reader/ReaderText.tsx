import {memo, useMemo, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Loading} from '../../components/Loading';
import {useServices} from '../../contexts/ServicesContext';
import {passageOf, versesOfPassage} from '../../domain/quran/passages';
import {LAST_VERSE} from '../../domain/quran/structure';
import {useSetting} from '../../hooks/useSetting';
import {useVerses} from '../../hooks/useVerses';
import {column} from '../../theme';
import type {VerseId} from '../../types/quran';
import type {Store} from '../../types/store';
import type {ReaderActions} from './ReaderActions';
import {ReaderContext} from './ReaderContext';
import {RecitationList} from './RecitationList';
import {VerseList} from './VerseList';

interface Props {
  position: Store<VerseId>;
  actions: ReaderActions;
}

const VERSES_ON_A_SCREEN = 8;

/** Whatever changes the rows' sizes lays the text out afresh, starting from the verse at the top. */
export const ReaderText = memo(function MemoReaderText({
  position,
  actions,
}: Props): ReactElement {
  const {device} = useServices();
  const chosen = useSetting('translation');
  const translation = useSetting('showTranslation') ? chosen : null;
  const recitation = useSetting('readerView') === 'recitation' && !translation;
  const arabicSize = useSetting('arabicSize');
  const translationSize = useSetting('translationSize');
  const fontScale = device.useFontScale();
  const {width: windowWidth, height} = useWindowDimensions();
  const {left, right} = useSafeAreaInsets();
  const width = windowWidth - left - right;

  const {key, reader} = useMemo(() => {
    const sizes = {translation, arabicSize, translationSize, height};
    return {
      key: JSON.stringify([sizes, width, recitation, fontScale]),
      reader: {
        ...actions,
        ...sizes,
        width: Math.min(width, column.maxWidth),
        start: position.get(),
      },
    };
  }, [
    actions,
    position,
    translation,
    arabicSize,
    translationSize,
    width,
    height,
    recitation,
    fontScale,
  ]);

  const passage = versesOfPassage(passageOf(reader.start));
  const opening = useVerses(
    recitation ? passage.first : reader.start,
    recitation
      ? passage.last
      : Math.min(reader.start + VERSES_ON_A_SCREEN, LAST_VERSE),
  );
  if (!opening) {
    return <Loading />;
  }
  return (
    <ReaderContext key={key} value={reader}>
      {recitation ? <RecitationList /> : <VerseList />}
    </ReaderContext>
  );
});
