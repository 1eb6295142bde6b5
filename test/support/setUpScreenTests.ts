import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

// Real SQLite and file operations can take longer than the default second on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

notifyManager.setNotifyFunction(notify => act(notify));
