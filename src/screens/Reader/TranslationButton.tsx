import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {useServices} from '../../contexts/ServicesContext';
import {useSetting} from '../../hooks/useSetting';
import type {ReaderView} from '../../types/readerSettings';

/**
 * Shows or hides the translation. Only the verse view has one, so from another view the button
 * switches to verses, and the next press switches back.
 */
export function TranslationButton(): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const view = useSetting('readerView');
  const isShown = useSetting('showTranslation') && view === 'verses';
  const returnView = useRef<ReaderView>(undefined);

  useEffect(() => {
    if (view !== 'verses') {
      returnView.current = undefined;
    }
  }, [view]);

  const showTranslation = (): void => {
    returnView.current = view === 'verses' ? undefined : view;
    settings.update({readerView: 'verses', showTranslation: true});
  };
  const hideTranslation = (): void => {
    settings.update(
      returnView.current
        ? {readerView: returnView.current}
        : {showTranslation: false},
    );
  };

  return (
    <IconButton
      isRepeatable
      testID="toggle-translation"
      icon={isShown ? 'translate' : 'translate-off'}
      color={isShown ? 'primary' : 'muted'}
      label={t(
        isShown
          ? 'quran.reader.hideTranslation'
          : 'quran.reader.showTranslation',
      )}
      onPress={isShown ? hideTranslation : showTranslation}
    />
  );
}
