import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MONOSPACE } from '@/components/richText/appearance';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useObservable } from '@/hooks/useObservable';
import { useSession } from '@/hooks/useSession';
import { saveTextFile } from './textFiles';

export function RecoveryKeyDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['security', 'common']);
  const { security } = useSession();
  const { recoveryKey = '', mustSaveKey } = useObservable(security.state);
  const [copied, setCopied] = useState(false);
  const copy = useAction(async () => setCopied(await setStringAsync(recoveryKey)));
  const download = useAction(() => saveTextFile('parley-recovery-key.txt', `${recoveryKey}\n`));
  const finish = useAction(() => security.markRecoveryKeySaved().then(onClose));
  return (
    <Dialog title={t('recovery.title')} onClose={onClose}>
      <Text tone="muted">{t('recovery.explain')}</Text>
      <View className="rounded-2xl border border-accent-ink/30 bg-page px-2 py-4">
        <Text selectable size="title" style={MONOSPACE} className="text-center">
          {recoveryKey.replace(/(.{19}) /g, '$1\n')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="secondary"
          compact
          icon={copied ? Check : Copy}
          label={t(copied ? 'common:copied' : 'recovery.copy')}
          onPress={() => copy.run()}
          className="grow"
        />
        <Button
          variant="secondary"
          compact
          icon={Download}
          label={t('recovery.download')}
          onPress={() => download.run()}
          className="grow"
        />
      </View>
      <Button
        label={t(mustSaveKey ? 'recovery.saved' : 'common:done')}
        onPress={() => finish.run()}
      />
    </Dialog>
  );
}
