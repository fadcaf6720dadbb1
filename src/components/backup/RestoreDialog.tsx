import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {formatDate} from '../../domain/calendar/format';
import {dateAt} from '../../domain/calendar/zones';
import {Bookmark} from '../../model/Bookmark';
import {FastLog} from '../../model/FastLog';
import {FavouriteDua} from '../../model/FavouriteDua';
import {ReminderRecord} from '../../model/ReminderRecord';
import {ZikrCount} from '../../model/ZikrCount';
import type {ValidBackup} from '../../services/backup/validation';
import {space} from '../../theme';
import {AppText} from '../AppText';
import {ConfirmDialog} from '../ConfirmDialog';
import {Icon, type IconName} from '../Icon';

const TABLE_LINES = [
  {table: Bookmark.table, label: 'bookmarks', icon: 'bookmark'},
  {table: ReminderRecord.table, label: 'reminders', icon: 'bell-ring'},
  {table: FastLog.table, label: 'fasts', icon: 'moon-waning-crescent'},
  {table: FavouriteDua.table, label: 'favourites', icon: 'heart'},
  {table: ZikrCount.table, label: 'zikr', icon: 'hand-heart'},
] as const;

function SummaryLine({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} />
      <AppText variant="smallStrong" color="heading" style={styles.lineText}>
        {text}
      </AppText>
    </View>
  );
}

interface Props {
  backup: ValidBackup;
  isRestoring: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Shows what `backup` holds, and asks before it is restored. */
export function RestoreDialog({
  backup: {source, createdAt, records, items, skippedCount},
  isRestoring,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {device, settings} = useServices();
  const [wasOnboarded] = useState(settings.get().onboarded);
  const date =
    createdAt === null
      ? ''
      : formatDate(dateAt(createdAt, device.clock.timeZone()), 'medium');
  const hasRecords = records.size > 0;
  const remarks = [
    skippedCount > 0 && t('backup.summary.skipped', {count: skippedCount}),
    wasOnboarded && t('backup.summary.merge'),
    wasOnboarded && hasRecords && t('backup.summary.settings'),
  ].filter(Boolean);
  return (
    <ConfirmDialog
      title={t('backup.restore.title')}
      text={t(`backup.summary.${source}`, {date})}
      confirmLabel={t('backup.restore.confirm')}
      confirmKind="primary"
      isBusy={isRestoring}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <View style={styles.lines}>
        {TABLE_LINES.map(({table, label, icon}) => {
          const count = items.get(table)?.size ?? 0;
          const text = t(`backup.summary.${label}`, {count});
          return (
            count > 0 && <SummaryLine key={table} icon={icon} text={text} />
          );
        })}
        {hasRecords && (
          <SummaryLine icon="cog" text={t('backup.summary.records')} />
        )}
      </View>
      {remarks.length > 0 && (
        <AppText variant="small" color="muted">
          {remarks.join(' ')}
        </AppText>
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  lines: {gap: space.s},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  lineText: {flex: 1},
});
