import { CaptureError, type WebRtc } from './types';

async function cameraIds(): Promise<string[]> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.filter(({ kind }) => kind === 'videoinput').map(({ deviceId }) => deviceId);
}

export const webRtc: WebRtc = {
  connect: (iceServers) => new RTCPeerConnection({ iceServers }),

  capture: (video) =>
    navigator.mediaDevices.getUserMedia({ audio: true, video }).catch(({ name }: DOMException) => {
      throw new CaptureError(name === 'NotAllowedError' ? 'denied' : 'noDevice');
    }),

  release: (stream) => stream.getTracks().forEach((track) => track.stop()),

  countCameras: async () => (await cameraIds()).length,

  async flip(track) {
    const { deviceId = '', width, height } = track.getSettings();
    const open = async (id: string): Promise<MediaStreamTrack> => {
      const video = { deviceId: { exact: id }, width, height };
      const stream = await navigator.mediaDevices.getUserMedia({ video });
      return stream.getVideoTracks()[0] as MediaStreamTrack;
    };
    const ids = await cameraIds();
    // A phone's browser opens one camera at a time.
    track.stop();
    return open(ids[(ids.indexOf(deviceId) + 1) % ids.length] ?? deviceId).catch(() =>
      open(deviceId),
    );
  },
};
