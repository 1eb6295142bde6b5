import { configure } from '@testing-library/react-native';

// Real SQLite and file operations can take longer than the default second on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// Real I/O finishes outside act(), so React must schedule those updates as it does on a phone.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
