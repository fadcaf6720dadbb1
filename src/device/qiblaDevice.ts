import type {QiblaDevice} from '../types/qiblaDevice';

export function createQiblaDevice(): QiblaDevice {
  return {};
}
