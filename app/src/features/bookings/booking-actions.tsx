import { useLingui } from '@lingui/react/macro';
import { Reason, type Booking } from '@tresse/contract/bookings/schemas';
import { type ReactNode, useState } from 'react';
import * as v from 'valibot';

import { api } from '@/platform/api/api';
import { useOnline } from '@/platform/connection/use-online';
import { useForm } from '@/platform/forms/use-form';
import { describeError } from '@/platform/i18n/describe-error';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Field } from '@/ui/field';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Stack } from '@/ui/stack';

/** A button for each step that the server allows now. */
export function BookingActions({
  booking: { id, actions, status },
}: {
  booking: Booking;
}): ReactNode {
  const { t } = useLingui();
  const confirm = useConfirm();
  const online = useOnline();
  const [accept] = api.acceptBooking.useMutation();
  const [decline] = api.declineBooking.useMutation();
  const [cancel] = api.cancelBooking.useMutation();
  const [complete] = api.completeBooking.useMutation();
  const [noShow] = api.markNoShow.useMutation();
  const [attend] = api.confirmAttendance.useMutation();
  const [declining, setDeclining] = useState(false);
  const [busy, setBusy] = useState<string>();
  const [error, setError] = useState<unknown>();
  const form = useForm({
    schema: v.object({ reason: Reason }),
    defaultValues: { reason: '' },
    guard: false,
    onSubmit: ({ reason }) =>
      decline({ id, reason })
        .unwrap()
        .then(() => setDeclining(false)),
  });

  const steps = [
    { action: 'accept', label: t`Accept`, send: accept, grave: false },
    { action: 'confirm-attendance', label: t`I’m still coming`, send: attend, grave: false },
    { action: 'complete', label: t`Mark as done`, send: complete, grave: false },
    { action: 'no-show', label: t`The client did not come`, send: noShow, grave: true },
    {
      action: 'cancel',
      label: status === 'requested' ? t`Withdraw the request` : t`Cancel the appointment`,
      send: cancel,
      grave: true,
    },
  ] as const;

  async function take({ action, label, send, grave }: (typeof steps)[number]) {
    if (
      grave &&
      !(await confirm({
        title: t`This cannot be undone`,
        confirmLabel: label,
        cancelLabel: t`Back`,
        destructive: true,
      }))
    )
      return;
    setBusy(action);
    setError((await send({ id })).error);
    setBusy(undefined);
  }

  return (
    <Stack gap="sm">
      {error ? <Notice tone="danger" message={describeError(error)} /> : null}
      {steps
        .filter(({ action }) => actions.includes(action))
        .map((step) => (
          <Button
            key={step.action}
            label={step.label}
            variant={step.grave ? 'quietDanger' : 'primary'}
            busy={busy === step.action}
            disabled={!online && t`Booking needs a connection.`}
            onPress={() => void take(step)}
          />
        ))}
      {actions.includes('decline') && (
        <Button
          variant="secondary"
          label={t`Decline`}
          disabled={!online}
          onPress={() => setDeclining(true)}
        />
      )}
      {actions.includes('review') && (
        <Button label={t`Leave a review`} href={`/bookings/${id}/review`} />
      )}
      <Sheet
        open={declining}
        title={t`Decline the request`}
        onClose={() => setDeclining(false)}
        footer={
          <Button label={t`Decline the request`} busy={form.isSubmitting} onPress={form.submit} />
        }
      >
        <Field
          label={t`Reason, which the client will read`}
          multiline
          limit={300}
          {...form.field('reason')}
        />
        {form.error ? <Notice tone="danger" message={form.error} /> : null}
      </Sheet>
    </Stack>
  );
}
