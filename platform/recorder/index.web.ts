import type { RecordVideo } from './types';

// expo-camera records nothing in a browser, so this takes the stream from its viewfinder.
export const recordVideo: RecordVideo = async ({ frame }, stop) => {
  const picture = (frame as unknown as HTMLElement).querySelector('video')
    ?.srcObject as MediaStream;
  const sound = await navigator.mediaDevices.getUserMedia({ audio: true });
  try {
    if (stop.aborted) return undefined;
    const recorder = new MediaRecorder(
      new MediaStream([...picture.getVideoTracks(), ...sound.getTracks()]),
    );
    stop.addEventListener('abort', () => recorder.stop());
    const film = await new Promise<Blob>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data);
      recorder.start();
    });
    if (film.size === 0) return undefined;
    return {
      uri: URL.createObjectURL(film),
      extension: film.type.includes('mp4') ? 'mp4' : 'webm',
    };
  } finally {
    for (const track of sound.getTracks()) track.stop();
  }
};
