import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {MenuRow} from '../../components/MenuRow';
import {verseTitle} from '../../components/quran/labels';
import {VerseExcerpt} from '../../components/quran/VerseExcerpt';
import {Sheet} from '../../components/Sheet';
import {useServices} from '../../contexts/ServicesContext';
import type {Verse} from '../../types/quran';

const ICONS = {copy: 'content-copy', share: 'share-variant'} as const;

export function VerseSheet({
  verse,
  onClose,
}: {
  verse: Verse;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const {sendVerse} = useServices();
  return (
    <Sheet title={verseTitle(verse.id)} onClose={onClose}>
      <VerseExcerpt verse={verse} />
      <Card tone="soft" flush>
        {(['copy', 'share'] as const).map(how => (
          <MenuRow
            key={how}
            icon={ICONS[how]}
            title={t(`quran.send.${how}`)}
            trailing={false}
            onPress={() => {
              onClose();
              sendVerse(how, verse);
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
