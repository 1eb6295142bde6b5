import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// Every pressable reads the setting, so all of them share one native subscription.
const listeners = new Set<() => void>();
let isReduceMotionEnabled = false;
let isObserving = false;

function updateSetting(isEnabled: boolean): void {
  isReduceMotionEnabled = isEnabled;
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void): () => void {
  if (!isObserving) {
    isObserving = true;
    AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);
    void AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
  }
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useReduceMotion(): boolean {
  return useSyncExternalStore(subscribe, () => isReduceMotionEnabled);
}
