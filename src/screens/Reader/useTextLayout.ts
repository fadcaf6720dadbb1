import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../../contexts/ServicesContext';
import {useStore} from '../../hooks/useStore';
import {column} from '../../theme';
import type {TextLayout} from './ReaderContext';

/** The layout of the verse or flowing view. The window's height is no part of it. */
export function useTextLayout(): TextLayout {
  const services = useServices();
  const settings = useStore(services.settings);
  const fontScale = services.device.useFontScale();
  const {width} = useWindowDimensions();
  const {left, right} = useSafeAreaInsets();
  const isVerseView = settings.readerView === 'verses';
  return {
    script: settings.script,
    translationId:
      isVerseView && settings.showTranslation ? settings.translation : null,
    showTransliteration: isVerseView && settings.showTransliteration,
    arabicSize: settings.arabicSize,
    translationSize: settings.translationSize,
    fontScale,
    width: Math.min(width - left - right, column.maxWidth),
  };
}
