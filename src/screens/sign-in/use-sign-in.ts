import { useValue } from '@legendapp/state/react';
import { useRef, useState } from 'react';

import { ApiError, type ApiErrorCode } from '@/api/api-error';
import { zCodeRequest } from '@/api/generated/zod.gen';
import { useServices } from '@/hooks/use-services';
import type { en } from '@/i18n/en';
import { session$ } from '@/state/session';

export const CODE_LENGTH = 6;

export type SignInFailure = keyof typeof en.signIn.failure;

const FAILURES: Partial<Record<ApiErrorCode, SignInFailure>> = {
  invalid_request: 'invalidEmail',
  wrong_code: 'wrongCode',
  expired_code: 'expiredCode',
  too_many_tries: 'tooManyTries',
  rate_limited: 'rateLimited',
  mail_unavailable: 'mailUnavailable',
  unreachable: 'unreachable',
};

/** After any other failure the typed code may still be right, so it stays for a retry. */
const CODE_FAILURES: SignInFailure[] = ['wrongCode', 'expiredCode', 'tooManyTries'];

type PendingRequest = 'sendCode' | 'verifyCode';

export interface SignInModel {
  step: 'email' | 'code';
  email: string;
  code: string;
  failure: SignInFailure | null;
  pendingRequest: PendingRequest | null;
  hasSessionEnded: boolean;
  isCodeResent: boolean;
  changeEmail(text: string): void;
  /** Takes typed, pasted or autofilled text, and submits it once it has six digits. */
  changeCode(text: string): void;
  sendCode(): void;
  retryCode(): void;
  returnToEmail(): void;
}

export function useSignIn(): SignInModel {
  const { session } = useServices();
  const sessionState = useValue(session$);
  const expiredEmail = sessionState.status === 'signedOut' ? sessionState.expiredEmail : null;
  const [step, setStep] = useState<SignInModel['step']>('email');
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const [pendingRequest, setPendingRequest] = useState<PendingRequest | null>(null);
  const [isCodeResent, setIsCodeResent] = useState(false);
  // State changes too late to stop the second press of a double tap.
  const isLocked = useRef(false);

  function showFailure(error: unknown): void {
    const nextFailure = (error instanceof ApiError && FAILURES[error.code]) || 'other';
    setFailure(nextFailure);
    if (CODE_FAILURES.includes(nextFailure)) setCode('');
  }

  async function runRequest(name: PendingRequest, request: () => Promise<void>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setPendingRequest(name);
    setFailure(null);
    setIsCodeResent(false);
    await request().catch(showFailure);
    isLocked.current = false;
    setPendingRequest(null);
  }

  function sendCode(): void {
    const address = email.trim().toLowerCase();
    if (!zCodeRequest.safeParse({ email: address }).success) return setFailure('invalidEmail');

    void runRequest('sendCode', async () => {
      await session.requestCode(address);
      setEmail(address);
      setCode('');
      setIsCodeResent(step === 'code');
      setStep('code');
    });
  }

  function verifyCode(digits: string): void {
    void runRequest('verifyCode', () => session.verifyCode(email, digits));
  }

  return {
    step,
    email,
    code,
    failure,
    pendingRequest,
    isCodeResent,
    hasSessionEnded: expiredEmail !== null,
    sendCode,
    retryCode: () => verifyCode(code),
    changeEmail(text) {
      setEmail(text);
      setFailure(null);
    },
    changeCode(text) {
      const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
      if (isLocked.current || digits === code) return;
      setCode(digits);
      setFailure(null);
      if (digits.length === CODE_LENGTH) verifyCode(digits);
    },
    returnToEmail() {
      if (isLocked.current) return;
      setFailure(null);
      setStep('email');
    },
  };
}
