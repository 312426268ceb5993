import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useOnline } from '@/platform/connection/use-online';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

interface SaveBarProps {
  form: { error: string | undefined; isSubmitting: boolean; submit: () => void };
  label: string;
  disabled?: boolean | string;
}

/** A form's footer: its button, under the reason why the last save failed. */
export function SaveBar({ form, label, disabled }: SaveBarProps): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  return (
    <>
      {form.error ? <Notice tone="danger" message={form.error} /> : null}
      <Button
        label={label}
        busy={form.isSubmitting}
        disabled={online ? disabled : t`You can save once you’re back online.`}
        onPress={form.submit}
      />
    </>
  );
}
