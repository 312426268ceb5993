import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import * as v from 'valibot';

import { answersAt } from '@/platform/api/call';
import { serverAddress } from '@/platform/api/server-address';
import { useForm } from '@/platform/forms/use-form';
import { switchServer } from '@/platform/session/session';
import { useAppDispatch } from '@/platform/store/hooks';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';

const ServerAddress = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.transform((typed) => (!typed || typed.includes('://') ? typed : `https://${typed}`)),
  v.transform((typed) => typed.replace(/\/+$/, '')),
  v.regex(/^(https?:\/\/[\w.-]+(:\d+)?)?$/),
);

/** Lets a phone use another marketplace than the one that its build names. */
export function ServerSetting(): ReactNode {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label={t`Change server`} variant="quiet" compact onPress={() => setOpen(true)} />
      {open && <ServerSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function ServerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const dispatch = useAppDispatch();
  const [unanswered, setUnanswered] = useState<string>();
  // A slow server may answer after she has given up on it.
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);
  const form = useForm({
    schema: v.object({ address: ServerAddress }),
    defaultValues: { address: serverAddress() },
    guard: false,
    async onSubmit({ address }): Promise<void> {
      const answers = !address || (await answersAt(address));
      if (!isOpen.current) return;
      if (!answers) return setUnanswered(form.values.address);
      await dispatch(switchServer(address));
      onClose();
    },
  });
  const field = form.field('address');

  return (
    <Sheet
      open
      title={t`Change server`}
      onClose={onClose}
      footer={<Button label={t`Save`} busy={form.isSubmitting} onPress={form.submit} />}
    >
      <Field
        label={t`Server address`}
        hint={t`Only if you use another Tresse server, or run your own. Leave it empty to return to the usual one.`}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...field}
        error={
          field.value === unanswered
            ? t`No Tresse server answers at this address. Check that it’s correct and begins with https.`
            : field.error
        }
      />
      {form.error && <Notice tone="danger" message={form.error} />}
    </Sheet>
  );
}
