import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { hasPendingCall } from '@/platform/api/api';
import { useOnline } from '@/platform/connection/use-online';
import { describeError } from '@/platform/i18n/describe-error';
import { useAppSelector } from '@/platform/store/hooks';
import { Button, type ButtonProps } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import type { Question } from '@/ui/question';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

interface StepButtonProps extends Omit<ButtonProps, 'onPress' | 'busy' | 'disabled'> {
  /** A mutation's trigger, called with its input. */
  send: () => Promise<{ error?: unknown }>;
  /** Said once the step is taken. */
  done?: string;
  /** Asked first, for a step that cannot be undone. */
  question?: Question;
}

/** Takes a step that needs no form. A refusal is a toast, since it often takes the button away. */
export function StepButton({ send, done, question, ...button }: StepButtonProps): ReactNode {
  const online = useOnline();
  const confirm = useConfirm();
  const toast = useToast();
  const [phase, setPhase] = useState<'ready' | 'sending' | 'sent'>('ready');
  // The button outlives its step until the booking has been read again, and would be refused.
  const isReadBack = useAppSelector((state) => phase === 'sent' && !hasPendingCall(state.api));
  if (isReadBack) setPhase('ready');

  async function take() {
    if (question && !(await confirm(question))) return;
    setPhase('sending');
    const { error } = await send();
    setPhase(error ? 'ready' : 'sent');
    if (error) toast(describeError(error), 'danger');
    else if (done) toast(done);
  }
  return (
    <Button {...button} busy={phase !== 'ready'} disabled={!online} onPress={() => void take()} />
  );
}

/** Holds buttons that need the server, and says once why they are disabled offline. */
export function Steps({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  return (
    <Stack gap="xs">
      <Row wrap gap="sm" align="stretch">
        {children}
      </Row>
      {!online && <Text variant="caption" muted>{t`You need to be online for this.`}</Text>}
    </Stack>
  );
}

/** For a button in Steps: it shares its line, or takes the next one if its label is too long. */
export const SHARING = { flexGrow: 1 } as const;
