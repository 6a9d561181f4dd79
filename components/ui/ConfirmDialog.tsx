import type { ReactNode } from 'react';
import { useFeedback } from '@/context/feedback';
import { Dialog } from './Dialog';
import { DialogButtons } from './DialogButtons';
import { Text } from './Text';

/** Draws the question that `confirm` asks. */
export function ConfirmDialog(): ReactNode {
  const question = useFeedback((feedback) => feedback.question);
  if (!question) return null;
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
