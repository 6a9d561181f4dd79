import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAction } from '@/hooks/useAction';
import { useObservable } from '@/hooks/useObservable';
import { useSession } from '@/hooks/useSession';

export function UploadProgress({ txnId }: { txnId: string }): ReactNode {
  const { t } = useTranslation('media');
  const { outbox } = useSession();
  const progress = useObservable(outbox.progress(txnId));
  const cancel = useAction(() => outbox.cancel(txnId));
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <ProgressBar value={progress ?? 0} label={t('uploading')} />
      </View>
      <IconButton
        icon={X}
        size={20}
        tone="muted"
        label={t('cancelUpload')}
        onPress={() => cancel.run()}
      />
    </View>
  );
}
