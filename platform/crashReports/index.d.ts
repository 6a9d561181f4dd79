import type { StartReporter } from './types';

export declare const startReporter: StartReporter;
