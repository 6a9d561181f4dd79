import type { ReactNode } from 'react';
import type { StreamAudioProps, StreamVideoProps } from './types';

/** Fills its parent, and makes no sound. */
export function StreamVideo(props: StreamVideoProps): ReactNode;
export function StreamAudio(props: StreamAudioProps): ReactNode;
