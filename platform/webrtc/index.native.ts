import { PermissionsAndroid, Platform } from 'react-native';
import {
  mediaDevices,
  permissions,
  RTCPeerConnection as PhoneConnection,
  type MediaStream as PhoneStream,
} from 'react-native-webrtc';
import { CaptureError, type WebRtc } from './types';

type PhoneConstraints = Parameters<typeof mediaDevices.getUserMedia>[0];

// The library implements the browser's classes, but declares types of its own for them.
export const webRtc: WebRtc = {
  connect: (iceServers) => new PhoneConnection({ iceServers }) as unknown as RTCPeerConnection,

  async capture(video) {
    // Left to itself, getUserMedia goes on without a track that was refused.
    for (const name of video ? ['microphone', 'camera'] : ['microphone']) {
      if (!(await permissions.request({ name }))) throw new CaptureError('denied');
    }
    // Without it, Android 12 and later hide headsets. A call works whatever the answer.
    if (Platform.OS === 'android' && Platform.Version >= 31)
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
    const stream = await mediaDevices
      .getUserMedia({ audio: true, video: video ?? false } as PhoneConstraints)
      .catch(() => Promise.reject(new CaptureError('noDevice')));
    return stream as unknown as MediaStream;
  },

  release: (stream) => (stream as unknown as PhoneStream).release(),

  async countCameras() {
    const devices = (await mediaDevices.enumerateDevices()) as MediaDeviceInfo[];
    return devices.filter(({ kind }) => kind === 'videoinput').length;
  },

  async flip(track) {
    const facingMode = track.getSettings().facingMode === 'environment' ? 'user' : 'environment';
    await track.applyConstraints({ ...track.getConstraints(), deviceId: undefined, facingMode });
    return track;
  },
};
