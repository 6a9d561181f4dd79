import type { WebRtc } from './types';

export const webRtc: WebRtc;
