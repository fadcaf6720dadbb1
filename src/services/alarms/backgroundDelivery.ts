import type {Delivery} from '../../types/alarmsDevice';
import type {Device} from '../../types/device';
import {runtimeOf} from '../runtime';

/** The body of Android's headless task. It opens the user's records and no bundled content. */
export async function handleBackgroundDelivery(
  device: Device,
  delivery: Delivery,
): Promise<void> {
  const services = await runtimeOf(device).start();
  await services?.alarmScheduler.handleDelivery(delivery);
}
