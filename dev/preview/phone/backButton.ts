import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/**
 * Implements BackHandler, which react-native-web only declares. Returns the
 * function that presses the button: the newest listener goes first, `goBack` last.
 */
export function createBackButton(goBack: () => void): () => void {
  let listeners: BackListener[] = [];
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners = [listener, ...listeners];
    return {
      remove() {
        listeners = listeners.filter(other => other !== listener);
      },
    };
  };
  return () => {
    const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
    if (!listeners.some(listener => listener(event))) {
      goBack();
    }
  };
}
