import {AlarmSettingsScreen} from '../../screens/AlarmSettings/AlarmSettingsScreen';
import {ReminderFormScreen} from '../../screens/ReminderForm/ReminderFormScreen';
import {RemindersScreen} from '../../screens/Reminders/RemindersScreen';
import type {Screens} from './screens';

export const alarmsScreens: Screens = {
  AlarmSettings: () => AlarmSettingsScreen,
  Reminders: () => RemindersScreen,
  ReminderForm: () => ReminderFormScreen,
};
