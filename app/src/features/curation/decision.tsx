import { useLingui } from '@lingui/react/macro';
import { Explanation, MAX_NOTE_LENGTH, Note } from '@tresse/contract/curation/schemas';
import { fieldProblems } from '@tresse/contract/field-problems';
import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import * as v from 'valibot';

import { useOnline } from '@/platform/connection/use-online';
import { describeError } from '@/platform/i18n/describe-error';
import { describeProblem } from '@/platform/i18n/describe-problem';
import { AtRest } from '@/ui/at-rest';
import { Button, type ButtonProps } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Field } from '@/ui/field';
import { Notice } from '@/ui/notice';
import type { Question } from '@/ui/question';
import { Row, Stack } from '@/ui/stack';
import { useToast } from '@/ui/toast';

import type { Opened } from './desk';

export interface Choice {
  label: string;
  variant: ButtonProps['variant'];
  /** Said once it is done. */
  done: string;
  needsNote?: boolean;
  /** Asked first, when it cannot be undone. */
  question?: Omit<Question, 'confirmLabel'>;
  send: (note: string) => Promise<unknown>;
}

interface DecisionProps {
  opened: Opened;
  label: string;
  hint: string;
  choices: Choice[];
  onDecided?: () => void;
}

export function Decision({ opened, label, hint, choices, onDecided }: DecisionProps): ReactNode {
  const { t } = useLingui();
  const confirm = useConfirm();
  const toast = useToast();
  const online = useOnline();
  const [sending, setSending] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const [failure, setFailure] = useState<string>();
  const field = useRef<TextInput>(null);
  const { note, setNote } = opened;

  async function decide({ label, done, needsNote, question, send }: Choice) {
    const { issues } = v.safeParse(needsNote ? Explanation : v.object({ note: Note }), { note });
    const found = issues && fieldProblems(issues).note;
    // The hint says what a missing note is needed for.
    setProblem(found && (note.trim() ? describeProblem(found) : hint));
    if (found) return field.current?.focus();
    if (question && !(await confirm({ ...question, confirmLabel: label, cancelLabel: t`Back` })))
      return;

    setSending(label);
    setFailure(undefined);
    try {
      await send(note);
      toast(done);
      setNote('');
      onDecided?.();
    } catch (error) {
      setFailure(describeError(error));
    }
    setSending(undefined);
  }

  return (
    <Stack gap="sm">
      <Field
        ref={field}
        multiline
        slim
        label={label}
        hint={online ? hint : t`You’re offline.`}
        limit={MAX_NOTE_LENGTH}
        value={note}
        error={problem}
        onChangeText={(typed) => {
          setProblem(undefined);
          setNote(typed);
        }}
      />
      {failure && <Notice tone="danger" message={failure} />}
      <AtRest>
        <Row wrap gap="sm">
          {choices.map((choice, place) => (
            <Button
              // The button that undoes a decision takes its place, and so keeps the focus.
              key={place}
              label={choice.label}
              variant={choice.variant}
              busy={sending === choice.label}
              disabled={!online || (sending !== undefined && sending !== choice.label)}
              style={{ flexGrow: 1 }}
              onPress={() => void decide(choice)}
            />
          ))}
        </Row>
      </AtRest>
    </Stack>
  );
}
