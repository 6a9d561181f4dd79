import type { Transaction } from '@/database/Database';
import type { CryptoContext } from '@/services/crypto/context';
import type { ToDevice } from './ToDevice';

const MIN_INTERVAL_MS = 3_600_000;

interface RepairRow {
  user_id: string;
  curve25519: string;
  repaired_at: number;
}

/** Starts a fresh Olm session with a device that we could not understand, at most hourly. */
export class SessionRepair {
  private readonly prompt: () => void;
  private wakesAt?: number;

  constructor(
    private readonly context: CryptoContext,
    private readonly toDevice: ToDevice,
  ) {
    this.prompt = context.chores.add(() => this.repairDue());
  }

  request(tx: Transaction, userId: string, curve25519: string): void {
    tx.run(
      `INSERT INTO olm_repairs (user_id, curve25519, due, repaired_at) VALUES (?, ?, 1, 0)
       ON CONFLICT DO UPDATE SET due = 1`,
      [userId, curve25519],
    );
    tx.afterCommit(this.prompt);
  }

  private async repairDue(): Promise<void> {
    const { db, env } = this.context.core;
    for (const row of await db.all<RepairRow>('SELECT * FROM olm_repairs WHERE due = 1')) {
      const allowedAt = row.repaired_at + MIN_INTERVAL_MS;
      if (allowedAt <= env.clock.now()) await this.repair(row);
      else this.wakeAt(allowedAt);
    }
  }

  private wakeAt(time: number): void {
    if (this.wakesAt !== undefined && this.wakesAt <= time) return;
    this.wakesAt = time;
    this.context.chores.later(time - this.context.core.env.clock.now(), () => {
      this.wakesAt = undefined;
      this.prompt();
    });
  }

  private async repair({ user_id, curve25519 }: RepairRow): Promise<void> {
    const { core, devices } = this.context;
    await devices.refresh([user_id]);
    const targets = (await devices.user(user_id)).devices.filter(
      (each) => each.curve25519 === curve25519,
    );
    await this.toDevice.sendEncrypted(targets, 'm.dummy', {}, { newSession: true });
    await core.db.write((tx) =>
      tx.run(
        'UPDATE olm_repairs SET due = 0, repaired_at = ? WHERE user_id = ? AND curve25519 = ?',
        [core.env.clock.now(), user_id, curve25519],
      ),
    );
  }
}
