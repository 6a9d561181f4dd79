import type { CameraView } from 'expo-camera';
import type { View } from 'react-native';

export interface Recording {
  uri: string;
  extension: string;
}

/** Films what the camera shows, with sound, until `stop` is signalled. `frame` holds the camera. */
export type RecordVideo = (
  viewfinder: { camera: CameraView; frame: View },
  stop: AbortSignal,
) => Promise<Recording | undefined>;
