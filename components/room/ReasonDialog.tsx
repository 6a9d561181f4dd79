import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { Dialog } from '@/components/ui/Dialog';
import { DialogButtons } from '@/components/ui/DialogButtons';
import { FormField } from '@/components/ui/FormField';
import { useAction } from '@/hooks/useAction';

const MAX_LENGTH = 500;

interface ReasonDialogProps {
  title: string;
  hint: string;
  action: string;
  destructive?: boolean;
  /** The dialog stays open, with its text, if this fails. */
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
  /** Further choices, under the field. */
  children?: ReactNode;
}

export function ReasonDialog({
  title,
  hint,
  action,
  destructive,
  onSubmit,
  onClose,
  children,
}: ReasonDialogProps): ReactNode {
  const { t } = useTranslation('timeline');
  const schema = object({
    reason: string()
      .trim()
      .max(MAX_LENGTH, t('reason.tooLong', { max: MAX_LENGTH }))
      .default(''),
  });
  const { control, handleSubmit } = useForm({ resolver: yupResolver(schema) });
  const submit = useAction(
    handleSubmit(async ({ reason }) => {
      await onSubmit(reason);
      onClose();
    }),
  );
  return (
    <Dialog title={title} onClose={onClose}>
      <FormField
        control={control}
        name="reason"
        label={t('reason.label')}
        hint={hint}
        autoFocus
        onSubmitEditing={() => submit.run()}
      />
      {children}
      <DialogButtons
        action={action}
        destructive={destructive}
        busy={submit.busy}
        onAction={() => submit.run()}
        onCancel={onClose}
      />
    </Dialog>
  );
}
