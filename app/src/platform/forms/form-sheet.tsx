import type { ReactNode } from 'react';

import { Sheet } from '@/ui/sheet';

import { SaveBar, type SaveBarProps } from './save-bar';
import type { Guarded } from './use-leave-guard';

interface FormSheetProps {
  title: string;
  /** The button's label. */
  action: string;
  danger?: boolean;
  form: SaveBarProps['form'] & { guarded: Guarded };
  onClose: () => void;
  children: ReactNode;
}

/** A short form over the page, which asks before it is closed with something typed. */
export function FormSheet({
  title,
  action,
  danger,
  form,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  return (
    <Sheet
      open
      title={title}
      onClose={form.guarded(onClose)}
      footer={<SaveBar form={form} label={action} danger={danger} />}
    >
      {children}
    </Sheet>
  );
}
