import { cpSync, rmSync } from 'node:fs';
import type { TestDevice } from './TestDevice';

/**
 * Kills an app between two of its calls to SQLite, inside a transaction or not. Its files are kept
 * as they were at that instant, and nothing that it does afterwards reaches the disk or the server.
 */
export class KillSwitch {
  private callsLeft = Infinity;

  private constructor(private readonly device: TestDevice) {}

  static async fit(device: TestDevice) {
    const killSwitch = new KillSwitch(device);
    const { sqlite } = device.env;
    const { open } = sqlite;
    sqlite.open = async (name, key) => {
      const connection = await open(name, key);
      return {
        query: async (sql, params) => (killSwitch.count(), connection.query(sql, params)),
        batch: async (statements) => (killSwitch.count(), connection.batch(statements)),
        close: connection.close,
      };
    };
    await device.restart();
    return killSwitch;
  }

  get isDead() {
    return this.callsLeft < 0;
  }

  arm(calls: number) {
    this.callsLeft = calls;
  }

  /** Starts the app again, on the files that the kill left if there was one. */
  async restart() {
    const { directory, env, faults } = this.device;
    if (!this.isDead) return this.arm(Infinity);
    await this.device.restart(() => {
      rmSync(directory, { recursive: true });
      cpSync(this.remains, directory, { recursive: true });
      rmSync(this.remains, { recursive: true });
      this.arm(Infinity);
      env.errors.length = 0;
      faults.goOnline();
    });
  }

  private get remains() {
    return `${this.device.directory}-killed`;
  }

  private count() {
    if (this.callsLeft-- === 0) {
      cpSync(this.device.directory, this.remains, { recursive: true });
      this.device.faults.goOffline();
    }
    if (this.isDead) throw new Error('The app was killed.');
  }
}
