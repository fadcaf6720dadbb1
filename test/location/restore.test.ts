import {createPhone} from '../support/phone';
import {createLocationSwitches, LONDON, MAKKAH, PARIS} from './fixtures';

/** Returns a backup with Mecca saved, its method offered, and the update offer dismissed at `deviceCoordinates`. */
async function createBackup(deviceCoordinates) {
  const {services} = await createPhone({
    switches: createLocationSwitches(deviceCoordinates),
  }).start();
  await services.deviceLocation.refreshFix();
  await services.savedLocation.saveLocation(
    await services.geocoder.resolveLocation(MAKKAH, 'manual'),
  );
  return (await services.backups.exportBackup()).text;
}

async function restoreAt(deviceCoordinates, phoneOptions = {}) {
  const text = await createBackup(deviceCoordinates);
  const {services} = await createPhone({
    ...phoneOptions,
    switches: createLocationSwitches(deviceCoordinates),
  }).start();
  await services.deviceLocation.refreshFix();
  await services.backups.restoreBackup(
    await services.backups.readBackup({
      byteCount: null,
      readText: async () => text,
    }),
  );
  return services;
}

describe('on a phone that is set up in London, a restore', () => {
  test('does not offer the method of the location in the backup', async () => {
    const {methodSelection} = await restoreAt(LONDON);
    expect(methodSelection.offeredMethod.get()).toBeNull();
  });

  test('does not dismiss the current update offer', async () => {
    const {savedLocation} = await restoreAt(PARIS);
    expect(savedLocation.pendingChange.get()).toMatchObject({
      coordinates: PARIS,
    });
  });
});

describe('on a fresh install, a restore', () => {
  test('keeps the method offer of the restored location', async () => {
    const {methodSelection} = await restoreAt(LONDON, {settings: null});
    expect(methodSelection.offeredMethod.get()).toBe('UmmAlQura');
  });

  test('does not repeat a dismissed update offer', async () => {
    const {savedLocation} = await restoreAt(LONDON, {settings: null});
    expect(savedLocation.pendingChange.get()).toBeNull();
  });
});
