import type {AlarmsDevice} from '../types/alarmsDevice';

export function createAlarmsDevice(): AlarmsDevice {
  return {};
}
