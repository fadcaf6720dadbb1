import {createPhone} from '../support/phone';
import {
  KARACHI,
  LONDON,
  MAKKAH,
  MID_ATLANTIC,
  NEW_YORK,
  PARIS,
  RIYADH,
} from './fixtures';

/** Starts the services with London and Muslim World League saved. */
async function startServices(phone = createPhone()) {
  const {services} = await phone.start();
  const {savedLocation, geocoder, methodSelection, settings} = services;
  return {
    phone,
    settings,
    ...methodSelection,
    saveCoordinates: async coordinates =>
      savedLocation.saveLocation(
        await geocoder.resolveLocation(coordinates, 'manual'),
      ),
  };
}

test('a change of country offers its method', async () => {
  const {saveCoordinates, offeredMethod} = await startServices();
  await saveCoordinates(MAKKAH);
  expect(offeredMethod.get()).toBe('UmmAlQura');
});

test('a change of country does not change the method', async () => {
  const {saveCoordinates, settings} = await startServices();
  await saveCoordinates(MAKKAH);
  expect(settings.get().method).toBe('MuslimWorldLeague');
});

test('an unanswered offer persists across a restart', async () => {
  const {phone, saveCoordinates} = await startServices();
  await saveCoordinates(MAKKAH);
  await phone.saved();
  expect((await startServices(phone)).offeredMethod.get()).toBe('UmmAlQura');
});

test('a declined offer is not repeated within the country', async () => {
  const {saveCoordinates, selectMethod, offeredMethod} = await startServices();
  await saveCoordinates(MAKKAH);
  selectMethod('MuslimWorldLeague');
  await saveCoordinates(RIYADH);
  expect(offeredMethod.get()).toBeNull();
});

test('leaving the country withdraws its offer', async () => {
  const {saveCoordinates, offeredMethod} = await startServices();
  await saveCoordinates(MAKKAH);
  await saveCoordinates(PARIS);
  expect(offeredMethod.get()).toBeNull();
});

test.each([
  ['UmmAlQura', 'France', 'MuslimWorldLeague', PARIS],
  ['MoonsightingCommittee', 'France', null, PARIS],
  ['UmmAlQura', 'no country', null, MID_ATLANTIC],
])(
  'with %s, a move to %s offers %s',
  async (method, _, expectedOffer, destination) => {
    const {saveCoordinates, selectMethod, offeredMethod} =
      await startServices();
    await saveCoordinates(MAKKAH);
    selectMethod(method);
    await saveCoordinates(destination);
    expect(offeredMethod.get()).toBe(expectedOffer);
  },
);

describe('after taking Umm al-Qura in Mecca', () => {
  async function travelFrom(home, homeMethod) {
    const {phone, saveCoordinates, selectMethod} = await startServices();
    await saveCoordinates(home);
    selectMethod(homeMethod);
    await saveCoordinates(MAKKAH);
    selectMethod('UmmAlQura');
    await phone.saved();
    return startServices(phone);
  }

  test.each([
    ['MoonsightingCommittee', 'London', LONDON],
    ['MoonsightingCommittee', 'Paris', PARIS],
    ['MoonsightingCommittee', 'New York', NEW_YORK],
    ['Egyptian', 'Paris', PARIS],
    ['MuslimWorldLeague', 'Karachi', KARACHI],
  ])('%s is offered back in %s', async (method, _, home) => {
    const {saveCoordinates, offeredMethod} = await travelFrom(home, method);
    await saveCoordinates(home);
    expect(offeredMethod.get()).toBe(method);
  });

  test('a personal choice is offered in a country without a method', async () => {
    const {saveCoordinates, offeredMethod} = await travelFrom(
      NEW_YORK,
      'MoonsightingCommittee',
    );
    await saveCoordinates(PARIS);
    expect(offeredMethod.get()).toBe('MoonsightingCommittee');
  });

  test('the national method of home is not offered in a third country', async () => {
    const {saveCoordinates, offeredMethod} = await travelFrom(
      KARACHI,
      'Karachi',
    );
    await saveCoordinates(PARIS);
    expect(offeredMethod.get()).toBe('MuslimWorldLeague');
  });

  test('an unanswered offer at home does not replace the method remembered for it', async () => {
    const {saveCoordinates, offeredMethod} = await travelFrom(
      PARIS,
      'Egyptian',
    );
    for (const stop of [PARIS, KARACHI, PARIS]) {
      await saveCoordinates(stop);
    }
    expect(offeredMethod.get()).toBe('Egyptian');
  });
});
