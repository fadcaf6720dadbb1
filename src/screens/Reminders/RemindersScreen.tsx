import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {AlarmBanner} from '../../components/alarms/AlarmBanner';
import {WakeUpSheet} from '../../components/alarms/WakeUpSheet';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {EmptyState} from '../../components/EmptyState';
import {Loading} from '../../components/Loading';
import {Screen} from '../../components/Screen';
import {useServices} from '../../contexts/ServicesContext';
import {useCached} from '../../hooks/useCached';
import {useStore} from '../../hooks/useStore';
import {useTimetable} from '../../hooks/useTimetable';
import {space} from '../../theme';
import {MAX_REMINDER_COUNT, type Reminder} from '../../types/alarms';
import type {ScreenProps} from '../../types/routes';
import {ReminderCard} from './ReminderCard';
import {ScheduleNote} from './ScheduleNote';

export function RemindersScreen({
  navigation,
}: ScreenProps<'Reminders'>): ReactElement {
  const {t} = useTranslation();
  const {reminders} = useServices();
  const timetable = useTimetable();
  const items = useCached(useStore(reminders), reminders.load);
  const [deleteTarget, setDeleteTarget] = useState<Reminder>();
  const [editedWakeUp, setEditedWakeUp] = useState<Reminder>();
  const reminderCount = items?.length ?? 0;
  const isFull = reminderCount >= MAX_REMINDER_COUNT;

  function editReminder(reminder: Reminder): void {
    if (reminder.isWakeUp) {
      setEditedWakeUp(reminder);
    } else {
      navigation.navigate('ReminderForm', {id: reminder.id});
    }
  }

  return (
    <Screen
      title={t('alarms.list.title')}
      scroll={false}
      footer={
        <>
          {isFull && (
            <AppText capped variant="small" color="muted" align="center">
              {t('alarms.list.full', {max: MAX_REMINDER_COUNT})}
            </AppText>
          )}
          <Button
            icon="plus"
            label={t('alarms.list.add')}
            disabled={isFull}
            onPress={() => navigation.navigate('ReminderForm')}
          />
        </>
      }
    >
      <FlatList
        data={items}
        tabIndex={0}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <AlarmBanner />
            {reminderCount > 0 && (
              <ScheduleNote reminderCount={reminderCount} />
            )}
          </>
        }
        ListEmptyComponent={
          items ? (
            <EmptyState
              icon="bell-plus-outline"
              title={t('alarms.list.emptyTitle')}
              hint={t('alarms.list.emptyHint')}
            />
          ) : (
            <Loading />
          )
        }
        renderItem={({item}) => (
          <ReminderCard
            reminder={item}
            timetable={timetable}
            onEdit={() => editReminder(item)}
            onToggle={enabled => reminders.update(item.id, {enabled})}
            onDelete={() => setDeleteTarget(item)}
          />
        )}
      />
      {editedWakeUp && (
        <WakeUpSheet
          wakeUp={editedWakeUp}
          onClose={() => setEditedWakeUp(undefined)}
        />
      )}
      {deleteTarget && (
        <ConfirmDialog
          title={t('alarms.list.deleteTitle')}
          text={t('alarms.list.deleteText', {title: deleteTarget.title})}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            reminders.remove(deleteTarget.id);
            setDeleteTarget(undefined);
          }}
          onCancel={() => setDeleteTarget(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.s + space.xs,
    paddingHorizontal: space.m,
    paddingBottom: space.m,
  },
});
