import type { Geolocation, PositionResult } from '@app/services/Geolocation';

export class FakeGeolocation implements Geolocation {
  status: PositionResult['status'] = 'success';
  position = { lat: 47.66, lng: -122.33, accuracyM: 8 };
  delayMs = 0;
  requestCount = 0;

  async getCurrentPosition(): Promise<PositionResult> {
    this.requestCount += 1;
    await new Promise<void>(resolve => setTimeout(resolve, this.delayMs));
    return this.status === 'success'
      ? { status: this.status, ...this.position }
      : { status: this.status };
  }
}
