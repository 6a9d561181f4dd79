import { useCameraPermissions } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import { FullScreen } from '@/components/attachments/FullScreen';
import { VideoPlayer } from '@/components/attachments/viewer/VideoPlayer';
import { ZoomableImage } from '@/components/attachments/viewer/ZoomableImage';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { useAction } from '@/hooks/useAction';
import { readAsset } from '@/platform/pickers';
import type { PickedFile } from '@/platform/pickers/types';
import { Viewfinder, type Shot } from './Viewfinder';

interface CameraProps {
  onCapture: (file: PickedFile) => void;
  onClose: () => void;
}

export function Camera({ onCapture, onClose }: CameraProps): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const [permission, askAgain] = useCameraPermissions({ request: true });
  const [shot, setShot] = useState<Shot>();
  const send = useAction(async (taken: Shot) => onCapture(await readAsset(taken)));

  function content(): ReactNode {
    if (!permission || permission.status === 'undetermined') return <Spinner fill />;
    if (!permission.granted) {
      return (
        <EmptyState icon={CameraOff} title={t('cameraDenied')} message={t('cameraDeniedHint')}>
          {Platform.OS !== 'web' && (
            <Button label={t('openSettings')} onPress={() => void Linking.openSettings()} />
          )}
          <Button variant="secondary" label={t('common:retry')} onPress={() => void askAgain()} />
        </EmptyState>
      );
    }
    if (!shot) return <Viewfinder onShot={setShot} />;
    const Preview = shot.kind === 'video' ? VideoPlayer : ZoomableImage;
    const retake = (): void => setShot(undefined);
    return (
      <>
        <View className="flex-1">
          <Preview uri={shot.uri} name={shot.name} onError={retake} />
        </View>
        <View className="flex-row justify-center gap-3 p-4">
          <Button variant="secondary" label={t('retake')} onPress={retake} />
          <Button label={t('usePhoto')} busy={send.busy} onPress={() => send.run(shot)} />
        </View>
      </>
    );
  }

  return (
    <FullScreen title={t('camera')} onClose={onClose}>
      {content()}
    </FullScreen>
  );
}
