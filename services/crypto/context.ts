import type { CryptoEngine } from '@/platform/cryptoEngine/types';
import type { SessionCore } from '@/services/session/types';
import type { Chores } from './Chores';
import type { DeviceDirectory } from './devices/DeviceDirectory';
import type { OwnAccount } from './olm/OwnAccount';

/** What every part of encryption builds on. */
export interface CryptoContext {
  core: SessionCore;
  engine: CryptoEngine;
  chores: Chores;
  account: OwnAccount;
  devices: DeviceDirectory;
}
