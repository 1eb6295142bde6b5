import { Dimensions } from 'react-native';
import { configure } from '@testing-library/react-native';

// Real SQLite and file operations can take longer than the default second on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// React Native's mock reports a font scale of 2, which selects the large-text layouts.
const display = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: display, screen: display });

// Real I/O finishes outside act(), so React must schedule those updates as it does on a phone.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// React's development build captures a stack for every element. Jest raises the limit to 100.
Error.stackTraceLimit = 10;
