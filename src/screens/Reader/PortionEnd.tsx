import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Tappable} from '../../components/Tappable';
import {useServices} from '../../contexts/ServicesContext';
import {pageOf, startsPage} from '../../domain/quran/structure';
import {themedStyles} from '../../hooks/themedStyles';
import {useKhatmPlan} from '../../hooks/useKhatmPlan';
import {useStorePart} from '../../hooks/useStore';
import {column, radius, space, TOUCH_TARGET} from '../../theme';
import type {VerseId} from '../../types/quran';

interface Props {
  verseId: VerseId;
  /** One line, for the footer of a printed page. */
  compact?: boolean;
}

interface MarkProps {
  isRead: boolean;
  onMarkRead(): void;
}

const PILL_HEIGHT = 24;

function PortionEndRow({isRead, onMarkRead}: MarkProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View testID="portion-end" style={styles.row}>
      <Icon name={isRead ? 'check-circle' : 'flag-outline'} size={20} />
      <AppText capped variant="caption" color="heading" style={styles.label}>
        {t('quran.khatm.portion.endsHere')}
      </AppText>
      {!isRead && (
        <Tappable style={styles.button} onPress={onMarkRead}>
          <AppText capped variant="captionStrong" color="primary">
            {t('quran.khatm.portion.markRead')}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

function PortionEndPill({isRead, onMarkRead}: MarkProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      testID="portion-end"
      role="button"
      accessibilityHint={t('quran.khatm.portion.markRead')}
      disabled={isRead}
      hitSlop={(TOUCH_TARGET - PILL_HEIGHT) / 2}
      style={({pressed}) => [styles.pill, pressed && styles.pressed]}
      onPress={onMarkRead}
    >
      <Icon name={isRead ? 'check-circle' : 'circle-outline'} size={16} />
      <AppText capped variant="caption" color="heading" numberOfLines={1}>
        {t('quran.khatm.portion.endsHereShort')}
      </AppText>
    </Pressable>
  );
}

function PageEnd({verseId, compact}: Props): ReactElement | null {
  const {khatm} = useServices();
  const getStatus = useKhatmPlan();
  const isRead = useStorePart(khatm, current => {
    const status = getStatus(current);
    return status?.kind === 'active' && status.lastPage === pageOf(verseId)
      ? status.unreadPageCount === 0
      : undefined;
  });
  if (isRead === undefined) {
    return null;
  }
  const Mark = compact ? PortionEndPill : PortionEndRow;
  // Stopping at the mark leaves the reading position, and so the khatm, on the last page.
  return <Mark isRead={isRead} onMarkRead={() => khatm.moveTo(verseId + 1)} />;
}

/** Marks the end of today's portion if `verseId` is its last verse. */
export function PortionEnd(props: Props): ReactElement | null {
  return startsPage(props.verseId + 1) ? <PageEnd {...props} /> : null;
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    row: {
      ...column,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.s,
      height: TOUCH_TARGET,
      paddingHorizontal: space.m,
      backgroundColor: colors.tint,
    },
    label: {flex: 1},
    button: {justifyContent: 'center'},
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      height: PILL_HEIGHT,
      paddingLeft: space.xs,
      paddingRight: space.s,
      borderRadius: radius.pill,
      backgroundColor: colors.tint,
    },
    pressed: {opacity: 0.6},
  }),
);
