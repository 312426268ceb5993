import { useLingui } from '@lingui/react/macro';
import { createContext, type ReactNode, use, useCallback, useState } from 'react';

import type { Question, QuestionDialogProps } from './question';
import { QuestionDialog } from './question-dialog';

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));

/** Asks before something that cannot be undone. */
export const useConfirm = (): Confirm => use(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const [asking, setAsking] = useState<Omit<QuestionDialogProps, 'cancelLabel'>>();
  const confirm = useCallback<Confirm>(
    (question) =>
      new Promise((resolve) => {
        setAsking({
          question,
          onAnswer(confirmed) {
            setAsking(undefined);
            resolve(confirmed);
          },
        });
      }),
    [],
  );
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asking && (
        <QuestionDialog {...asking} cancelLabel={asking.question.cancelLabel ?? t`Cancel`} />
      )}
    </ConfirmContext>
  );
}
