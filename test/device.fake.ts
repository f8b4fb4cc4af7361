import { randomUUID } from 'node:crypto';
import type { Device, HapticEffect } from '../src/services/device/types';

export interface FakeDevice extends Device {
  languageTags: string[];
  regionCode: string | null;
  hapticEffects: HapticEffect[];
  openedUrls: string[];
  isScreenKeptAwake: boolean;
  /** Returns whether a listener consumed the press. */
  pressBackButton(): boolean;
  setForeground(isInForeground: boolean): void;
}

export function createFakeDevice(): FakeDevice {
  const listeners = new Set<(isInForeground: boolean) => void>();
  const backButtonListeners = new Set<() => boolean>();
  const device: FakeDevice = {
    platform: 'ios',
    languageTags: ['en-US'],
    regionCode: 'US',
    hapticEffects: [],
    openedUrls: [],
    isScreenKeptAwake: false,
    createUuid: () => randomUUID(),
    getLanguageTags: () => device.languageTags,
    getRegionCode: () => device.regionCode,
    async openUrl(url) {
      device.openedUrls.push(url);
    },
    playHaptic: effect => device.hapticEffects.push(effect),
    keepScreenAwake() {
      device.isScreenKeptAwake = true;
      return () => {
        device.isScreenKeptAwake = false;
      };
    },
    addForegroundListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    addBackButtonListener(listener) {
      backButtonListeners.add(listener);
      return () => {
        backButtonListeners.delete(listener);
      };
    },
    pressBackButton: () =>
      [...backButtonListeners].reverse().some(listener => listener()),
    setForeground: isInForeground =>
      listeners.forEach(listener => listener(isInForeground)),
  };
  return device;
}
