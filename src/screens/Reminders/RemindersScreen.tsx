import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {AlarmBanner} from '../../components/alarms/AlarmBanner';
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
import type {Reminder} from '../../types/alarms';
import type {ScreenProps} from '../../types/routes';
import {ReminderCard} from './ReminderCard';

export function RemindersScreen({
  navigation,
}: ScreenProps<'Reminders'>): ReactElement {
  const {t} = useTranslation();
  const {reminders} = useServices();
  const timetable = useTimetable();
  const items = useCached(useStore(reminders), reminders.load);
  const [deleteTarget, setDeleteTarget] = useState<Reminder>();
  return (
    <Screen
      title={t('alarms.list.title')}
      scroll={false}
      footer={
        <Button
          icon="plus"
          label={t('alarms.list.add')}
          onPress={() => navigation.navigate('ReminderForm')}
        />
      }
    >
      <FlatList
        data={items}
        tabIndex={0}
        contentContainerStyle={styles.content}
        ListHeaderComponent={AlarmBanner}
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
            onEdit={() => navigation.navigate('ReminderForm', {id: item.id})}
            onToggle={enabled => reminders.update(item.id, {enabled})}
            onDelete={() => setDeleteTarget(item)}
          />
        )}
      />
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
