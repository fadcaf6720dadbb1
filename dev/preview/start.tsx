import type {NavigationContainerRef} from '@react-navigation/native';
import type {ComponentProps, ComponentType} from 'react';
import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {verseAt} from '../../src/domain/quran/structure';
import {runtimeOf} from '../../src/services/runtime';
import type {Services} from '../../src/services/services';
import type {StackRoutes} from '../../src/types/routes';
import {pendingNotifications} from './browserAlarms';
import type {BrowserDevice} from './browserDevice';
import {loadFonts} from './fonts';
import {onboardAtPlace} from './onboard';
import {Panel} from './panel/Panel';

/** How tests and benchmarks drive the preview. */
export interface PreviewHandle {
  openVerse(surah: number, ayah: number): void;
  pending(): Promise<{title: string; body: string; at: number}[]>;
  vibrations(): number;
  exportBackup(): Promise<string>;
  /** Rejects if the file is refused. */
  restoreBackup(text: string): Promise<void>;
  device: BrowserDevice;
  services: Services;
  navigation: NavigationContainerRef<StackRoutes>;
}

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}

const rootAt = (id: string): ReturnType<typeof createRoot> =>
  createRoot(document.getElementById(id) as HTMLElement);

export async function startPreview(
  device: BrowserDevice,
  RootComponent: ComponentType<ComponentProps<typeof App>> = App,
): Promise<void> {
  const [services] = await Promise.all([
    runtimeOf(device).start(),
    loadFonts(),
  ]);
  if (services) {
    await onboardAtPlace(device, services);
  }

  const exposePreviewHandle = async (
    navigation: PreviewHandle['navigation'],
  ): Promise<void> => {
    const currentServices = (await runtimeOf(device).start()) as Services;
    const {backups} = currentServices;
    window.preview = {
      openVerse(surah, ayah) {
        const verse = verseAt({surah, ayah});
        if (!verse) {
          throw new RangeError(`There is no verse ${surah}:${ayah}`);
        }
        navigation.navigate('Reader', {verse}, {pop: true});
      },
      pending: () => pendingNotifications(device),
      vibrations: () =>
        device.effects.get().filter(({kind}) => kind === 'vibrate').length,
      exportBackup: async () => (await backups.exportBackup()).text,
      async restoreBackup(text) {
        const file = {
          byteCount: new Blob([text]).size,
          readText: async () => text,
        };
        await backups.restoreBackup(await backups.readBackup(file));
      },
      device,
      services: currentServices,
      navigation,
    };
  };
  rootAt('phone').render(
    <RootComponent device={device} onReady={exposePreviewHandle} />,
  );
  rootAt('panel').render(<Panel standIns={device} />);
}
