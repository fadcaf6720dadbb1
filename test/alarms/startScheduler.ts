import {handleBackgroundDelivery} from '../../src/services/alarms/backgroundDelivery';
import {createPhone} from '../support/phone';

type Phone = ReturnType<typeof createPhone>;

/** Cold-starts the services on `phone` and waits for the initial rebuild. */
export async function restartScheduler(phone: Phone) {
  const started = await phone.start();
  await started.services.alarmScheduler.waitUntilIdle();
  return started;
}

export async function startScheduler(
  options?: Parameters<typeof createPhone>[0],
) {
  const phone = createPhone(options);
  const {services, runtime} = await restartScheduler(phone);
  const center = phone.notifications;
  /** Waits for the rebuilds of this process, then returns the pending triggers. */
  async function getPending() {
    await (await runtime.start())?.alarmScheduler.waitUntilIdle();
    return center.pending.get();
  }
  return {phone, center, services, runtime, getPending};
}

/** Handles each delivery in a new process, as Android does while the app is closed. */
export function enableHeadlessTask(phone: Phone) {
  phone.notifications.setBackgroundHandler(async delivery => {
    const {device} = await phone.start();
    await handleBackgroundDelivery(device, delivery);
    await phone.kill();
  });
}
