import * as Linking from 'expo-linking';
import Blocks from 'lucide-react-native/icons/blocks';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { infoHref } from '@/components/roomInfo/infoHref';
import { roomScreen, type RoomProps } from '@/components/roomInfo/roomScreen';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { confirm } from '@/context/feedback';
import { hasPlannedFeatures } from '@/context/plannedFeatures';
import { useAction } from '@/hooks/useAction';
import { useFetched } from '@/hooks/useFetched';
import { useSession } from '@/hooks/useSession';
import { findBots, webhooksOf, widgetsOf } from '@/services/integrations/integrations';
import { WebhooksGroup } from './WebhooksGroup';

function Integrations({ room, details }: RoomProps): ReactNode {
  const { t } = useTranslation('integrations');
  const session = useSession();
  const { data: bots = [], isLoading } = useFetched(['bots', room.roomId], () =>
    findBots(session, details),
  );
  const widgets = widgetsOf(details);
  const mayAdd = hasPlannedFeatures() && details.levels.isAdmin(session.account.userId);
  const showsWebhooks = mayAdd || webhooksOf(details).length > 0;
  const isEmpty = !isLoading && !showsWebhooks && bots.length + widgets.length === 0;
  const open = useAction(async (url: string) => {
    const question = {
      title: t('openWidget'),
      message: t('widgetWarning', { url }),
      action: t('open'),
    };
    if (await confirm(question)) await Linking.openURL(url);
  });

  return (
    <Screen scroll={!isEmpty} title={t('title')} back={infoHref(room.roomId)}>
      {isEmpty && <EmptyState icon={Blocks} title={t('empty')} message={t('emptyMessage')} />}
      {bots.length > 0 && (
        <Group title={t('bots')} footer={t('botsFooter')}>
          {bots.map(({ userId, name, avatarUrl }) => (
            <ListRow
              key={userId}
              leading={<Avatar id={userId} name={name} mxc={avatarUrl} size={36} />}
              title={name}
              subtitle={userId}
            />
          ))}
        </Group>
      )}
      {widgets.length > 0 && (
        <Group title={t('widgets')}>
          {widgets.map(({ id, name, url }) => (
            <ListRow key={id} icon={ExternalLink} title={name} onPress={() => open.run(url)} />
          ))}
        </Group>
      )}
      {showsWebhooks && <WebhooksGroup room={room} details={details} mayAdd={mayAdd} />}
    </Screen>
  );
}

export const IntegrationsScreen = roomScreen(Integrations);
