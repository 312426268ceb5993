import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useOnline } from '@/platform/connection/use-online';
import type { Form } from '@/platform/forms/use-form';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';

interface FormSheetProps {
  title: string;
  /** The button's label. */
  action: string;
  danger?: boolean;
  form: Pick<Form<FieldValues>, 'error' | 'guarded' | 'isSubmitting' | 'submit'>;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({
  title,
  action,
  danger,
  form,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  const close = form.guarded(onClose);
  return (
    <Sheet
      open
      title={title}
      onClose={close}
      footer={
        <>
          {form.error && <Notice tone="danger" message={form.error} />}
          <Button
            label={action}
            variant={danger ? 'danger' : 'primary'}
            busy={form.isSubmitting}
            disabled={!online && t`You’re offline.`}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
