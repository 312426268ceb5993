import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

import { useOnline } from '../connection/use-online';

export interface SaveBarProps {
  form: { error: string | undefined; isSubmitting: boolean; submit: () => void };
  label: string;
  danger?: boolean;
  disabled?: boolean | string;
}

/** A form's footer: its button, under the reason why the last save failed. */
export function SaveBar({ form, label, danger, disabled }: SaveBarProps): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  return (
    <>
      {form.error ? <Notice tone="danger" message={form.error} /> : null}
      <Button
        label={label}
        variant={danger ? 'danger' : 'primary'}
        busy={form.isSubmitting}
        disabled={online ? disabled : t`You’re offline.`}
        onPress={form.submit}
      />
    </>
  );
}
