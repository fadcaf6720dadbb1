import type {ComponentType, Ref} from 'react';
import type {ScrollView, ScrollViewProps, TextProps} from 'react-native';
import type {AlarmsDevice} from './alarmsDevice';
import type {Files} from './filesDevice';
import type {LocationDevice} from './locationDevice';
import type {MosquesDevice} from './mosquesDevice';
import type {StorageDevice} from './storageDevice';
import type {Unsubscribe} from './store';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  /** IANA name. Hermes' `Date` keeps a stale offset after travel, so pass this on explicitly. */
  timeZone(): string;
  uses24Hour(): boolean;
}

export interface Lifecycle {
  onForeground(listener: () => void): Unsubscribe;
  onBackground(listener: () => void): Unsubscribe;
  /** Takes over the system's back button while subscribed. */
  onBack(listener: () => void): Unsubscribe;
}

export type ColorScheme = 'light' | 'dark' | 'unspecified';

/** Everything the app needs from the phone it runs on. */
export interface Device
  extends StorageDevice, LocationDevice, AlarmsDevice, MosquesDevice {
  appVersion: string;
  clock: Clock;
  lifecycle: Lifecycle;
  files: Files;
  /** The user's preferred languages as ISO 639 codes, most preferred first. */
  getLanguageCodes(): string[];
  /** Writes to the system's local log. `operation` names what failed. */
  logError(operation: string, error: unknown): void;
  copy(text: string): Promise<void>;
  share(text: string): Promise<void>;
  /** Rejects when no installed app takes the link. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  vibrate(): void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
  /** Applies the chosen theme to what the system draws: Android's navigation bar, pickers and the keyboard. */
  setColorScheme(scheme: ColorScheme): void;
  /** The system text size; 1 is the default. */
  useFontScale(): number;
  /** A ScrollView that honours `maintainVisibleContentPosition`. */
  SteadyScrollView: ComponentType<ScrollViewProps & {ref?: Ref<ScrollView>}>;
  /** A Text that reports its lines, and long presses even when nested. */
  MeasuredText: ComponentType<TextProps>;
}
