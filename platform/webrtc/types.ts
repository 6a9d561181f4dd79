/** The user refused the camera or microphone, or the device has none that works. */
export class CaptureError extends Error {
  override readonly name = 'CaptureError';

  constructor(readonly reason: 'denied' | 'noDevice') {
    super(`Could not capture: ${reason}`);
  }
}

export interface WebRtc {
  connect(iceServers: RTCIceServer[]): RTCPeerConnection;
  /** The microphone, and the camera if `video` is given. Throws `CaptureError`. */
  capture(video?: MediaTrackConstraints): Promise<MediaStream>;
  release(stream: MediaStream): void;
  countCameras(): Promise<number>;
  /** Turns to the next camera, and returns the track to send from now on. */
  flip(track: MediaStreamTrack): Promise<MediaStreamTrack>;
}
