import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Tappable} from '../../components/Tappable';
import {useServices} from '../../contexts/ServicesContext';
import {themedStyles} from '../../hooks/themedStyles';
import {useStorePart} from '../../hooks/useStore';
import {radius, space} from '../../theme';
import type {VerseId} from '../../types/quran';

interface Props {
  verseId: VerseId;
  onClose(): void;
}

/** Bookmark, Copy and Share. Each closes the sheet, which would cover its notice. */
export function VerseSheetActions({verseId, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {bookmarks, sendVerse} = useServices();
  const styles = useStyles();
  const isBookmarked = useStorePart(bookmarks, items => items?.has(verseId));

  const renderAction = (
    icon: IconName,
    label: string,
    run: () => unknown,
  ): ReactElement => (
    <Tappable
      style={styles.action}
      onPress={() => {
        onClose();
        run();
      }}
    >
      <Icon name={icon} />
      <AppText variant="captionStrong" color="heading" style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );

  return (
    <View style={styles.row}>
      {isBookmarked !== undefined &&
        renderAction(
          isBookmarked ? 'bookmark-remove' : 'bookmark-outline',
          t(
            `quran.verseActions.${isBookmarked ? 'removeBookmark' : 'bookmark'}`,
          ),
          () => bookmarks.toggle(verseId),
        )}
      {renderAction('content-copy', t('quran.send.copy'), () =>
        sendVerse('copy', verseId),
      )}
      {renderAction('share-variant', t('quran.send.share'), () =>
        sendVerse('share', verseId),
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors, largeText}) =>
  StyleSheet.create({
    row: {flexDirection: largeText ? 'column' : 'row', gap: space.s},
    action: {
      flexGrow: 1,
      flexDirection: largeText ? 'row' : 'column',
      alignItems: 'center',
      gap: largeText ? space.m : 2,
      padding: largeText ? space.m : space.s,
      borderRadius: radius.l,
      borderWidth: 1,
      borderColor: colors.softBorder,
      backgroundColor: colors.soft,
    },
    label: {flexShrink: 1},
  }),
);
