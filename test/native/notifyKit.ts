/** react-native-notify-kit with its real enumerations and mocked native calls. */
export {
  EventType,
  AuthorizationStatus,
} from 'react-native-notify-kit/dist/types/Notification.js';
export {
  AlarmType,
  TriggerType,
} from 'react-native-notify-kit/dist/types/Trigger.js';

export default {
  cancelTriggerNotifications: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
};
