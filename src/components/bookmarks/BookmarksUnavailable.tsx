import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {Banner} from '../Banner';
import {ConfirmDialog} from '../ConfirmDialog';

export function BookmarksUnavailable({
  onRetry,
}: {
  onRetry(): void;
}): ReactElement {
  const {t} = useTranslation();
  const {bookmarks} = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Banner
        testID="bookmarks-unavailable"
        tone="warning"
        icon="bookmark-off-outline"
        text={t('quran.bookmarks.unavailable')}
        actions={[
          {label: t('common.retry'), onPress: onRetry},
          {
            label: t('quran.bookmarks.repair.open'),
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('quran.bookmarks.repair.title')}
          text={t('quran.bookmarks.repair.text')}
          confirmLabel={t('quran.bookmarks.repair.confirm')}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            bookmarks.repair();
          }}
        />
      )}
    </>
  );
}
