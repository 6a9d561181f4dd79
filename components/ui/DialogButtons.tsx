import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';

interface DialogButtonsProps {
  action: string;
  destructive?: boolean;
  busy?: boolean;
  onAction: () => void;
  onCancel: () => void;
}

/** Cancel and the action, side by side where their words fit. */
export function DialogButtons(props: DialogButtonsProps): ReactNode {
  const { action, destructive, busy, onAction, onCancel } = props;
  const { t } = useTranslation();
  return (
    <View className="mt-2 flex-row flex-wrap gap-3">
      <Button label={t('cancel')} variant="secondary" onPress={onCancel} className="grow" />
      <Button
        label={action}
        variant={destructive ? 'danger' : 'primary'}
        busy={busy}
        onPress={onAction}
        className="grow"
      />
    </View>
  );
}
