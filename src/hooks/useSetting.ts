import {useServices} from '../contexts/ServicesContext';
import type {Settings} from '../types/settings';
import {useStorePart} from './useStore';

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useStorePart(useServices().settings, settings => settings[key]);
}
