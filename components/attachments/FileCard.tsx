import FileIcon from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import Play from 'lucide-react-native/icons/play';
import prettyBytes from 'pretty-bytes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Attachment } from '@/protocol/attachments';

export function FileCard({ attachment }: { attachment: Attachment }): ReactNode {
  const { t, i18n } = useTranslation('media');
  const { kind, name, mimetype, size } = attachment;
  const icon = kind === 'audio' ? Play : mimetype === 'application/pdf' ? FileText : FileIcon;
  return (
    <View className="flex-row items-center gap-3 bg-raised p-3">
      <View className="h-11 w-11 items-center justify-center rounded-full bg-accent/15">
        <Icon icon={icon} size={22} />
      </View>
      <View className="flex-1">
        <Text weight="medium" numberOfLines={2}>
          {name || t('unnamed')}
        </Text>
        {size !== undefined && (
          <Text size="caption" tone="muted">
            {prettyBytes(size, { locale: i18n.language })}
          </Text>
        )}
      </View>
    </View>
  );
}
