import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../../contexts/ThemeContext';
import {getEdition} from '../../../domain/quran/editions/registry';
import {useSetting} from '../../../hooks/useSetting';
import {Card} from '../../Card';
import {MenuRow} from '../../MenuRow';
import {TranslationPicker} from './TranslationPicker';

/** Names the chosen translation, and opens the picker. */
export function TranslationRow(): ReactElement {
  const {t} = useTranslation();
  const {largeText} = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isShown = useSetting('showTranslation');
  const {language, name} = getEdition(useSetting('translation'));
  return (
    <Card tone="soft" flush>
      <MenuRow
        testID="choose-translation"
        icon="translate"
        title={t('quran.editions.translation')}
        detail={
          isShown
            ? `${language.englishName} · ${name}`
            : t('quran.editions.off')
        }
        // Large text needs the chevron's width.
        trailing={largeText ? false : undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TranslationPicker onClose={() => setIsPickerOpen(false)} />
      )}
    </Card>
  );
}
