import { bytesToHex } from '@noble/hashes/utils.js';
import { primitives } from '@/platform/primitives';

export const randomName = (): string => bytesToHex(primitives.randomBytes(16));
