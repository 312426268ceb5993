import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { WaitingForAccount } from '@/features/navigation/role-gate';
import { CAN_CHOOSE_SERVER } from '@/platform/api/server-address';
import { useConfig } from '@/platform/public-config';
import { useUserId } from '@/platform/session/session';
import { useAppDispatch, useAppSelector } from '@/platform/store/hooks';
import { Screen } from '@/ui/screen';

import { codeGivenUp, selectAwaitedEmail } from './awaited-code';
import { CodeStep } from './code-step';
import { DemoSignIn } from './demo-sign-in';
import { EmailStep } from './email-step';
import { useNext } from './next';
import { ServerSetting } from './server-setting';
import { useMoveOnOnceSignedIn } from './use-sign-in';

export function SignInScreen(): ReactNode {
  const { t } = useLingui();
  const next = useNext();
  const signedIn = Boolean(useUserId());
  const isDemo = useConfig()?.demo;
  const dispatch = useAppDispatch();
  const awaited = useAppSelector(selectAwaitedEmail);
  const [{ email, sent }, setMail] = useState({ email: awaited ?? '', sent: Boolean(awaited) });
  useMoveOnOnceSignedIn(next);

  function changeAddress() {
    dispatch(codeGivenUp());
    setMail({ email, sent: false });
  }
  return (
    <Screen title={t`Sign in`} width="form" back={sent ? changeAddress : (next ?? '/')}>
      {signedIn ? (
        <WaitingForAccount />
      ) : sent ? (
        <CodeStep email={email} next={next} onChangeAddress={changeAddress} />
      ) : (
        <>
          <EmailStep
            email={email}
            next={next}
            onSent={(to) => setMail({ email: to, sent: true })}
          />
          {isDemo && <DemoSignIn />}
          {CAN_CHOOSE_SERVER && <ServerSetting />}
        </>
      )}
    </Screen>
  );
}
