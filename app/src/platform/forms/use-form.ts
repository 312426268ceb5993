import { toNestErrors } from '@hookform/resolvers';
import { fieldProblems, type FieldProblems } from '@tresse/contract/field-problems';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  get,
  useForm as useHookForm,
  useWatch,
} from 'react-hook-form';
import * as v from 'valibot';

import { isCallError } from '../api/call-error';
import { describeError } from '../i18n/describe-error';
import { describeProblem } from '../i18n/describe-problem';
import { useFormat } from '../i18n/use-format';
import { type Guarded, useLeaveGuard } from './use-leave-guard';

interface Options<Values extends FieldValues, Valid> {
  /** The contract's schema, or one built from its entries. */
  schema: v.GenericSchema<Values, Valid>;
  defaultValues: NoInfer<Values>;
  /** Let a refusal throw, as `unwrap()` does: it is shown by its fields, or else in `error`. */
  onSubmit: (valid: Valid) => unknown;
  /** Words the bounds of fields whose name ends in `Cents` as prices. */
  currency?: string;
  /** Whether leaving with unsaved changes asks first. */
  guard?: boolean;
}

interface Focusable {
  focus: () => void;
}

export interface Form<Values extends FieldValues> {
  values: Values;
  /** Spread it on a text input: `<Field label="Name" {...form.field('name')} />`. */
  field: (name: FieldPath<Values>) => {
    value: string;
    onChangeText: (text: string) => void;
    error: string | undefined;
    ref: (input: Focusable | null) => void;
  };
  set: <Name extends FieldPath<Values>>(name: Name, value: FieldPathValue<Values, Name>) => void;
  errorOf: (name: FieldPath<Values>) => string | undefined;
  /** For a text field that a change is about to add. */
  focusWhenShown: (name: FieldPath<Values>) => void;
  /** Why the last submission failed, when no text field says so. Show it by the button. */
  error: string | undefined;
  submit: () => void;
  reset: (values?: Values) => void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** For a form in a Sheet: `onClose={form.guarded(onClose)}`. */
  guarded: Guarded;
}

export function useForm<Values extends FieldValues, Valid>({
  schema,
  defaultValues,
  onSubmit,
  currency,
  guard = true,
}: Options<Values, Valid>): Form<Values> {
  const format = useFormat();
  const inputs = useRef(new Map<string, Focusable | null>());
  const sending = useRef(false);
  const toFocus = useRef<string>(null);

  const worded = (problems: FieldProblems) =>
    Object.entries(problems).map(([path, problem]) => {
      const asPrice =
        currency && path.endsWith('Cents')
          ? (cents: number) => format.price(cents, currency)
          : undefined;
      return [
        path || 'root',
        { type: problem.code, message: describeProblem(problem, asPrice) },
      ] as const;
    });

  const { clearErrors, control, formState, handleSubmit, reset, setError, setValue } =
    useHookForm<Values>({
      defaultValues: defaultValues as DefaultValues<Values>,
      resolver(values, _context, options) {
        const { issues } = v.safeParse(schema, values);
        if (!issues) return { values, errors: {} };
        const errors = toNestErrors(Object.fromEntries(worded(fieldProblems(issues))), options);
        return { values: {}, errors: errors as FieldErrors<Values> };
      },
    });
  const { errors, isDirty, isSubmitted, isSubmitting } = formState;
  const values = useWatch({ control }) as Values;
  const guarded = useLeaveGuard(guard && isDirty && !isSubmitting);

  const errorOf = (name: string) => {
    const error = get(errors, name) as { message?: string; root?: { message: string } } | undefined;
    return error?.message ?? error?.root?.message;
  };
  const set: Form<Values>['set'] = (name, value) => {
    if (errors.root?.submission?.type === 'fields') clearErrors('root.submission');
    setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
  };

  /** Focuses the first text field at fault. If another kind is, it may be out of sight, so all are summed up. */
  function pointOut(faults: string[], isAtFault: (name: string) => boolean, error: unknown) {
    const fields = [...inputs.current].filter(([name, input]) => input && isAtFault(name));
    const isShown = (fault: string) => fields.some(([name]) => `${name}.`.startsWith(`${fault}.`));
    if (fields[0] && faults.every(isShown)) fields[0][1]?.focus();
    else
      setError('root.submission', {
        type: faults.length > 0 ? 'fields' : 'call',
        message: describeError(error),
      });
  }

  async function send(typed: Values) {
    try {
      await onSubmit(v.parse(schema, typed));
      reset(typed, { keepValues: true });
    } catch (error) {
      const fields = (isCallError(error) && error.fields) || {};
      for (const [path, problem] of worded(fields)) setError(path as FieldPath<Values>, problem);
      pointOut(Object.keys(fields), (name) => name in fields, error);
    }
  }

  function submit() {
    if (sending.current) return;
    sending.current = true;
    let invalid: FieldErrors<Values> | undefined;
    void handleSubmit(send, (found) => (invalid = found))().finally(() => {
      sending.current = false;
      if (invalid)
        pointOut(Object.keys(invalid), (name) => Boolean(get(invalid, name)), { code: 'invalid' });
    });
  }

  return {
    values,
    field: (name) => ({
      value: (get(values, name) as string | null | undefined) ?? '',
      onChangeText: (text) => {
        set(name, text as FieldPathValue<Values, typeof name>);
      },
      error: errorOf(name),
      ref: (input) => {
        inputs.current.set(name, input);
        if (!input || toFocus.current !== name) return;
        toFocus.current = null;
        input.focus();
      },
    }),
    set,
    errorOf,
    focusWhenShown: (name) => (toFocus.current = name),
    error: errorOf('root.submission'),
    submit,
    reset,
    isSubmitting,
    isDirty,
    guarded,
  };
}
