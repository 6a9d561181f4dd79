import dayjs from 'dayjs';
import { CameraView, useMicrophonePermissions, type CameraType } from 'expo-camera';
import CameraIcon from 'lucide-react-native/icons/camera';
import Square from 'lucide-react-native/icons/square';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/context/feedback';
import { useAction } from '@/hooks/useAction';
import { recordVideo } from '@/platform/recorder';

export interface Shot {
  kind: 'image' | 'video';
  uri: string;
  name: string;
}

const fileName = (extension: string): string =>
  `${dayjs().format('YYYY-MM-DD HH.mm.ss')}.${extension}`;

export function Viewfinder({ onShot }: { onShot: (shot: Shot) => void }): ReactNode {
  const { t } = useTranslation('media');
  const camera = useRef<CameraView>(null);
  const frame = useRef<View>(null);
  const recording = useRef<AbortController>(undefined);
  const stop = (): void => recording.current?.abort();
  useEffect(() => () => recording.current?.abort(), []);
  const [facing, setFacing] = useState<CameraType>('back');
  const [isVideo, setIsVideo] = useState(false);
  const [ready, setReady] = useState(false);
  const [, askForMicrophone] = useMicrophonePermissions();

  const switchMode = useAction(async () => {
    if (isVideo || (await askForMicrophone()).granted) setIsVideo(!isVideo);
    else showToast(t('cameraDenied'), 'error');
  });
  const photograph = useAction(async () => {
    const photo = await camera.current?.takePictureAsync({ imageType: 'jpg' });
    if (photo) onShot({ kind: 'image', uri: photo.uri, name: fileName('jpg') });
  });
  const record = useAction(async () => {
    if (!camera.current || !frame.current) return;
    recording.current = new AbortController();
    const viewfinder = { camera: camera.current, frame: frame.current };
    const film = await recordVideo(viewfinder, recording.current.signal);
    if (film) onShot({ kind: 'video', uri: film.uri, name: fileName(film.extension) });
  });

  const shutter = record.busy
    ? { icon: Square, label: t('stopVideo'), onPress: stop }
    : isVideo
      ? { icon: Video, label: t('startVideo'), onPress: () => record.run() }
      : { icon: CameraIcon, label: t('takePhoto'), onPress: () => photograph.run() };

  return (
    <>
      <View ref={frame} className="flex-1">
        <CameraView
          ref={camera}
          facing={facing}
          mode={isVideo ? 'video' : 'picture'}
          onCameraReady={() => setReady(true)}
          onMountError={() => showToast(t('cameraFailed'), 'error')}
          style={{ flex: 1 }}
        />
        {record.busy && (
          <View role="status" className="absolute top-3 self-center">
            <Badge variant="danger" value={t('recording')} />
          </View>
        )}
      </View>
      <View className="flex-row items-center justify-center gap-10 p-4">
        <IconButton
          icon={isVideo ? CameraIcon : Video}
          label={t(isVideo ? 'photoMode' : 'videoMode')}
          disabled={record.busy}
          onPress={() => switchMode.run()}
        />
        <IconButton
          filled
          size={30}
          style={{ width: 68, height: 68 }}
          disabled={!ready || photograph.busy}
          {...shutter}
        />
        <IconButton
          icon={SwitchCamera}
          label={t('flip')}
          disabled={record.busy}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </View>
    </>
  );
}
