import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFeedback } from '@/context/feedback';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';
import { createTopLayerHook } from './topLayer';

// iOS presents a modal only from the topmost one, so each sheet has a dialog of its own.
const useIsTopLayer = createTopLayerHook();

/** Draws the question that `confirm` asks. */
export function ConfirmDialog(): ReactNode {
  const { t } = useTranslation();
  const question = useFeedback((feedback) => feedback.question);
  const onTop = useIsTopLayer();
  if (!onTop || !question) return null;
  const cancel = (): void => question.answer(false);
  return (
    <Dialog title={question.title} onClose={cancel}>
      {!!question.message && <Text tone="muted">{question.message}</Text>}
      <View className="mt-2 flex-row flex-wrap gap-3">
        <Button label={t('cancel')} variant="secondary" onPress={cancel} className="grow" />
        <Button
          label={question.action}
          variant={question.destructive ? 'danger' : 'primary'}
          onPress={() => question.answer(true)}
          className="grow"
        />
      </View>
    </Dialog>
  );
}
