import type { ReactNode } from 'react';
import { useFeedback } from '@/context/feedback';
import { Dialog } from './Dialog';
import { DialogButtons } from './DialogButtons';
import { Text } from './Text';
import { createTopLayerHook } from './topLayer';

// iOS presents a modal only from the topmost one, so each sheet has a dialog of its own.
const useIsTopLayer = createTopLayerHook();

/** Draws the question that `confirm` asks. */
export function ConfirmDialog(): ReactNode {
  const question = useFeedback((feedback) => feedback.question);
  const onTop = useIsTopLayer();
  if (!onTop || !question) return null;
  const cancel = (): void => question.answer(false);
  return (
    <Dialog title={question.title} onClose={cancel}>
      {!!question.message && <Text tone="muted">{question.message}</Text>}
      <DialogButtons
        action={question.action}
        destructive={question.destructive}
        onAction={() => question.answer(true)}
        onCancel={cancel}
      />
    </Dialog>
  );
}
