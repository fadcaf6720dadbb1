import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../ConfirmDialog';

interface Props {
  initialDraft: object;
  draft: object;
  isSubmitted: boolean;
}

/** Asks for confirmation before a modified `draft` is discarded, and closes the screen once `isSubmitted` is true. */
export function UnsavedChangesGuard({
  initialDraft,
  draft,
  isSubmitted,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isDirty = JSON.stringify(draft) !== JSON.stringify(initialDraft);
  usePreventRemove(isDirty && !isSubmitted, ({data}) =>
    setBlockedAction(data.action),
  );
  useEffect(() => {
    if (isSubmitted) {
      navigation.goBack();
    }
  }, [isSubmitted, navigation]);
  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmDialog
      title={t('alarms.discard.title')}
      text={t('alarms.discard.text')}
      confirmLabel={t('alarms.discard.confirm')}
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
