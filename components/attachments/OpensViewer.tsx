import prettyBytes from 'pretty-bytes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lazyComponent } from '@/components/ui/lazyComponent';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { Attachment } from '@/protocol/attachments';

const Viewer = lazyComponent(async () => (await import('./viewer/Viewer')).Viewer);

export function OpensViewer({
  attachment,
  ...props
}: TouchableProps & { attachment: Attachment }): ReactNode {
  const { t, i18n } = useTranslation('media');
  // The attachment itself, since a list may hand this row another one while the viewer is open.
  const [opened, setOpened] = useState<Attachment>();
  const { kind, name, size } = attachment;
  const isCard = kind === 'file' || kind === 'audio';
  const shownSize =
    isCard && size !== undefined ? `, ${prettyBytes(size, { locale: i18n.language })}` : '';
  return (
    <>
      <Touchable
        aria-label={t('open', { name: `${name || t('unnamed')}${shownSize}` })}
        onPress={() => attachment.source && setOpened(attachment)}
        {...props}
      />
      {opened && <Viewer attachment={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
