import * as v from 'valibot';

import { Role } from '../accounts/schemas';
import { Email, Language, problem } from '../primitives';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;

/** Six digits, however they were spaced when pasted. */
export const SignInCode = v.pipe(
  v.string(),
  v.maxLength(40),
  v.transform((typed) => typed.replace(/[\s\u200b-]/g, '')),
  v.regex(/^\d{6}$/),
);

/** A path in the app. Browsers read `//host` and `/\host` as another site, so those are refused. */
export const AppPath = v.pipe(
  v.string(),
  v.maxLength(1000),
  v.regex(/^\/(?!\/)[!-[\]-~]*$/, problem('invalid')),
);

export const CodeRequest = v.object({
  email: Email,
  /** Of the mail, and of the account if this sign-in creates one. */
  language: v.optional(Language),
  /** Where the mailed link leads once it has signed the person in. */
  next: v.optional(AppPath),
});

/** A browser asks for an HttpOnly cookie, and is then not shown the token. */
const cookie = v.optional(v.boolean(), false);

export const CodeSignIn = v.object({ email: Email, code: SignInCode, cookie });

export const LinkSignIn = v.object({
  token: v.pipe(v.string(), v.minLength(1), v.maxLength(200)),
  cookie,
});

export const DemoSignIn = v.object({
  role: Role,
  /** The fictional person takes it as hers, so that the app stays in the visitor's language. */
  language: v.optional(Language, 'fr'),
  cookie,
});

export const Session = v.object({ token: v.nullable(v.string()), userId: v.string() });
export type Session = v.InferOutput<typeof Session>;
