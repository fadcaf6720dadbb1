import {useState} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {getDeviceOrigin, getFixedOrigin} from '../domain/location/origin';
import type {NamedLocation, Origin} from '../types/location';
import {useStore} from './useStore';

interface OriginSelection {
  origin: Origin;
  isFollowingDevice: boolean;
  /** Makes `origin` follow the device until `location` changes. It requests no fix. */
  followDevice(): void;
}

/** A `location` found by GPS gives way to the device's fix; a manual one stays until `followDevice`. */
export function useOrigin(location: NamedLocation): OriginSelection {
  const deviceLocation = useStore(useServices().deviceLocation);
  const [overriddenLocation, setOverriddenLocation] = useState<NamedLocation>();
  const isFollowingDevice =
    location.locationSource === 'gps' || location === overriddenLocation;
  return {
    origin: isFollowingDevice
      ? getDeviceOrigin(deviceLocation, location)
      : getFixedOrigin(location),
    isFollowingDevice,
    followDevice: () => setOverriddenLocation(location),
  };
}
