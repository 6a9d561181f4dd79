import { CaptureError, type WebRtc } from './types';

function refuse(): never {
  throw new CaptureError('noDevice');
}

/** Node has no microphone, so a call ends as it does on a device without one. */
export const webRtc: WebRtc = {
  connect: refuse,
  capture: refuse,
  release: refuse,
  countCameras: refuse,
  flip: refuse,
};
