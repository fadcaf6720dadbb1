import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useGuardedPress} from '../../../contexts/TapGuardContext';
import {formatVerseRange} from '../../../domain/quran/editions/verseRange';
import {themedStyles} from '../../../hooks/themedStyles';
import {i18n} from '../../../locales';
import {space} from '../../../theme';
import type {VerseRange} from '../../../types/edition';
import {Sheet} from '../../Sheet';
import {EditionLabel} from './EditionLabel';

interface Props {
  range: VerseRange;
  /** The commentary's text. */
  children: ReactElement;
}

/** Stands in for a commentary that an earlier verse displays, and opens it in a sheet. */
export function CommentaryLink({range, children}: Props): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useGuardedPress(() => setIsOpen(true));
  const values = {range: formatVerseRange(range)};
  return (
    <>
      <EditionLabel
        suppressHighlighting
        testID="commentary-link"
        direction="rtl"
        style={styles.link}
        onPress={openSheet}
      >
        {i18n.t('quran.editions.openCommentary', values)}
      </EditionLabel>
      {isOpen && (
        <Sheet
          title={i18n.t('quran.editions.commentaryRange', values)}
          onClose={() => setIsOpen(false)}
        >
          {children}
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(({colors, scaledType}) =>
  StyleSheet.create({
    link: {
      ...scaledType.captionStrong,
      alignSelf: 'flex-end',
      paddingVertical: space.m,
      color: colors.primary,
    },
  }),
);
