import { allCapabilities } from './allCapabilities';
import { galaxyA51 } from './galaxyA51';
import { iphone13Mini } from './iphone13Mini';
import { singleLens } from './singleLens';

export const DEVICE_PROFILES = {
  'all-capabilities': allCapabilities,
  'single-lens': singleLens,
  'iphone-13-mini': iphone13Mini,
  'galaxy-a51': galaxyA51,
};

export type DeviceName = keyof typeof DEVICE_PROFILES;
