import type { SecretStore } from './types';

export declare const secrets: SecretStore;
