import type { ReactNode } from 'react';

import { Button } from './button';
import type { QuestionDialogProps } from './question';
import { Sheet } from './sheet';
import { Stack } from './stack';
import { Text } from './text';

export function QuestionDialog({
  question,
  cancelLabel,
  onAnswer,
}: QuestionDialogProps): ReactNode {
  return (
    <Sheet open title={question.title} onClose={() => onAnswer(false)}>
      {question.message ? <Text muted>{question.message}</Text> : null}
      <Stack gap="sm">
        <Button
          label={question.confirmLabel}
          variant={question.destructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
      </Stack>
    </Sheet>
  );
}
