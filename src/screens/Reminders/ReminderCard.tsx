import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNextOccurrenceLabel} from '../../components/alarms/useNextOccurrenceLabel';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Tappable} from '../../components/Tappable';
import {Toggle} from '../../components/Toggle';
import {getReminderChannel} from '../../domain/alarms/channels';
import type {Timetable} from '../../domain/alarms/timetable';
import {themedStyles} from '../../hooks/themedStyles';
import {useClock} from '../../hooks/useClock';
import {space} from '../../theme';
import type {Reminder} from '../../types/alarms';
import {formatRecurrence} from './formatRecurrence';

interface Props {
  reminder: Reminder;
  timetable: Timetable;
  onEdit(): void;
  onToggle(enabled: boolean): void;
  onDelete(): void;
}

export function ReminderCard({
  reminder,
  timetable,
  onEdit,
  onToggle,
  onDelete,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {title, enabled} = reminder;
  const uses24Hour = useClock('uses24Hour');
  const nextOccurrence = useNextOccurrenceLabel({
    recurrence: reminder,
    enabled,
    channel: getReminderChannel(reminder),
    timetable,
    reminderId: reminder.id,
  });
  const styles = useStyles();
  return (
    <Card flush testID="reminder-row">
      <View style={styles.header}>
        <Tappable
          accessibilityHint={t('alarms.list.editHint')}
          style={styles.summary}
          onPress={onEdit}
        >
          <AppText variant="strong" color="heading">
            {title}
          </AppText>
          <AppText variant="small" color="muted">
            {formatRecurrence(t, reminder, uses24Hour)}
          </AppText>
        </Tappable>
        <Toggle label={title} value={enabled} onChange={onToggle} />
      </View>
      <View style={styles.footer}>
        <AppText
          variant="smallStrong"
          color={nextOccurrence.color}
          style={styles.nextOccurrence}
        >
          {nextOccurrence.text}
        </AppText>
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t('alarms.list.delete', {title})}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center', paddingRight: space.m},
    summary: {flex: 1, padding: space.m},
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: space.m,
      paddingRight: space.s,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    nextOccurrence: {flex: 1, paddingVertical: space.s},
  }),
);
