import { trigger } from 'react-native-haptic-feedback';

import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
] as const)(
  'plays %s as %s, subject to the system setting',
  (feedback, type) => {
    haptics.playFeedback(feedback);

    expect(trigger).toHaveBeenCalledWith(type, {
      ignoreAndroidSystemSettings: false,
    });
  },
);
