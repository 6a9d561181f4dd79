import type { RecordVideo } from './types';

export declare const recordVideo: RecordVideo;
