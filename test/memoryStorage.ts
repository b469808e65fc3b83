import type { KeyValueStorage } from '@/platform/services';

const MEGABYTE = 1024 * 1024;

/** Android writes a larger value without complaint, and can never read it again. */
const LARGEST_READABLE_BYTES = MEGABYTE;
/** As app.json sets it. */
const DATABASE_BYTES = 512 * MEGABYTE;

/**
 * - `fail`: the call rejects and does nothing.
 * - `failAfter`: it takes effect and then rejects, as iOS's copy in memory does.
 * - `kill`: it and every later call do nothing, until `restart`.
 */
export type Fault = 'fail' | 'failAfter' | 'kill';

const byteLength = (text: string): number => new Blob([text]).size;

/** Storage in a map, with Android's limits and faults on demand. */
export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  calls = 0;
  bytesWritten = 0;
  capacityBytes = DATABASE_BYTES;
  private readonly sizes = new Map<string, number>();
  private planned?: { fault: Fault; atCall: number };
  private failsNextWrite = false;
  private isKilled = false;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  failNextWrite(): void {
    this.failsNextWrite = true;
  }

  /** 0 strikes the next call. */
  plan(fault: Fault, callsFromNow: number): void {
    this.planned = { fault, atCall: this.calls + callsFromNow };
  }

  restart(): void {
    this.planned = undefined;
    this.isKilled = false;
  }

  get = (key: string): Promise<string | null> =>
    this.call(() => {
      if ((this.sizes.get(key) ?? 0) > LARGEST_READABLE_BYTES)
        throw new Error('The value is too big to read');
      return this.values.get(key) ?? null;
    });

  set = (key: string, value: string): Promise<void> =>
    this.call(() => {
      if (this.failsNextWrite) {
        this.failsNextWrite = false;
        throw new Error('The write failed');
      }
      const size = byteLength(value);
      let total = size;
      this.sizes.forEach((other, otherKey) => (total += otherKey === key ? 0 : other));
      if (total > this.capacityBytes) throw new Error('The database is full');
      this.values.set(key, value);
      this.sizes.set(key, size);
      this.bytesWritten += size;
    });

  remove = (key: string): Promise<void> =>
    this.call(() => {
      this.values.delete(key);
      this.sizes.delete(key);
    });

  keys = (): Promise<string[]> => this.call(() => [...this.values.keys()]);

  private async call<T>(effect: () => T): Promise<T> {
    const fault = this.planned?.atCall === this.calls++ ? this.planned.fault : undefined;
    this.isKilled ||= fault === 'kill';
    if (fault === 'failAfter') effect();
    if (fault || this.isKilled) throw new Error('Storage failed');
    return effect();
  }
}
