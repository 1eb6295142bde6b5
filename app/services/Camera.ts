export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export interface Camera {
  /** Shows the system prompt when the user has not decided yet. */
  requestAccess(): Promise<CameraAccess>;
}
