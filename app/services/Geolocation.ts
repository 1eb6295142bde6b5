export type PositionResult =
  | { status: 'success'; lat: number; lng: number; accuracyM: number }
  | { status: 'denied' }
  | { status: 'failed' };

export interface Geolocation {
  /** Asks for when-in-use permission if needed, then waits up to 15 s for one fix. */
  getCurrentPosition(): Promise<PositionResult>;
}
