/** Holds the session token. */
export interface Keychain {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface Network {
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface PreferenceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface OutgoingFile {
  uri: string;
  fileName: string;
  mime: string;
}

export interface Sharing {
  /** Opens the share sheet. Resolves with false when the user dismisses it. */
  shareFile(file: OutgoingFile): Promise<boolean>;
}

export interface Haptics {
  playFeedback(feedback: 'selection' | 'success' | 'error'): void;
}

export interface ImageAnalyzer {
  /** Returns the mean luminance, from 0 to 1, of the top fifth of an image. */
  measureTopLuminance(uri: string): Promise<number>;
}
