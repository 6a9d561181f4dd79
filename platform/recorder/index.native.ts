import type { RecordVideo } from './types';

export const recordVideo: RecordVideo = async ({ camera }, stop) => {
  stop.addEventListener('abort', () => camera.stopRecording());
  const uri = (await camera.recordAsync())?.uri;
  return uri ? { uri, extension: uri.slice(uri.lastIndexOf('.') + 1) } : undefined;
};
