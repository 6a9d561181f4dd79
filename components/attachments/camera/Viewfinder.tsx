import dayjs from 'dayjs';
import { CameraView, useMicrophonePermissions, type CameraType } from 'expo-camera';
import CameraIcon from 'lucide-react-native/icons/camera';
import Square from 'lucide-react-native/icons/square';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/context/feedback';
import { useAction } from '@/hooks/useAction';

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
    const uri = (await camera.current?.recordAsync())?.uri;
    if (uri) onShot({ kind: 'video', uri, name: fileName(uri.slice(uri.lastIndexOf('.') + 1)) });
  });

  const shutter = record.busy
    ? { icon: Square, label: t('stopVideo'), onPress: () => camera.current?.stopRecording() }
    : isVideo
      ? { icon: Video, label: t('startVideo'), onPress: () => record.run() }
      : { icon: CameraIcon, label: t('takePhoto'), onPress: () => photograph.run() };

  return (
    <>
      <CameraView
        ref={camera}
        facing={facing}
        mode={isVideo ? 'video' : 'picture'}
        onCameraReady={() => setReady(true)}
        onMountError={() => showToast(t('cameraFailed'), 'error')}
        style={{ flex: 1 }}
      />
      <View className="flex-row items-center justify-center gap-10 p-4">
        <View className="w-11">
          {/* The library records no video in browsers. */}
          {Platform.OS !== 'web' && (
            <IconButton
              icon={isVideo ? CameraIcon : Video}
              label={t(isVideo ? 'photoMode' : 'videoMode')}
              disabled={record.busy}
              onPress={() => switchMode.run()}
            />
          )}
        </View>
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
