import { Platform } from 'react-native';

export function setPlatform(platform: 'ios' | 'android'): void {
  jest.replaceProperty(Platform, 'OS', platform);
}
