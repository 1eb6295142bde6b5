/** URLs that open the app (tags, labels, notification taps) and URLs that it opens. */
export interface Links {
  getInitialUrl(): Promise<string | null>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
