import type { CallAudio } from './types';

export const callAudio: CallAudio;
