import type { Device } from './ports';
import { newKey, readRecord, writeRecord } from './records';

const STORAGE_KEY = 'like-taps';

interface TapRecord {
  device: string;
  last: number;
}

/**
 * Numbers this device's taps on Like, so that the server can ignore a request that arrives after
 * a later one. Numbers follow the clock, which two tabs share, and never fall when it is set back.
 */
export class TapCounter {
  private last = 0;
  readonly deviceId: Promise<string>;

  constructor(private readonly device: Device) {
    this.deviceId = readRecord<TapRecord>(device.storage, STORAGE_KEY)
      .catch(() => null)
      .then((record) => {
        this.last = Math.max(this.last, record?.last ?? 0);
        return record?.device ?? newKey();
      });
  }

  next(): number {
    this.last = Math.max(this.device.clock.now(), this.last + 1);
    this.deviceId
      .then((device) => writeRecord(this.device.storage, STORAGE_KEY, { device, last: this.last }))
      .catch(() => undefined); // Without the record, the next run numbers its taps afresh.
    return this.last;
  }
}
