import { randomUUID } from 'expo-crypto';
import { signInWithCustomToken } from 'firebase/auth';
import { useState } from 'react';
import { TIMEOUT_MS } from '@/constants/limits';
import { needsNewCode } from '@/domain/accounts/oneTimeCodes';
import { callServer } from '@/lib/server/callServer';
import { refusalOf } from '@/lib/server/errors';
import { auth } from '@/lib/server/firebase';
import { useLanguage } from '@/lib/accounts/language';
import { keepForSignIn, usePendingSignIn } from '@/lib/accounts/pendingSignIn';
import { signedInUid, useSession } from '@/lib/accounts/session';
import type { SignUp } from '@/types/user';
import { withinTime } from '@/utils/timeout';
import { useWake } from '../forms/useWake';

type Progress = {
  step: 'identifier' | 'code' | 'signUp';
  identifier: string;
  code: string;
  /** A sign-up that outlasted its code. It is sent again with the next one. */
  lapsed?: { signUp: SignUp; failure: unknown };
};

type SignIn = Progress & {
  awaitCode(identifier: string): void;
  startOver(): void;
  verify(code: string, signUp?: SignUp): Promise<void>;
};

function sessionStarted(): Promise<void> {
  return new Promise((resolve) => {
    if (signedInUid()) return resolve();
    const stop = useSession.subscribe(({ account }) => {
      if (!account) return;
      stop();
      resolve();
    });
  });
}

export function useSignIn(): SignIn {
  const language = useLanguage();
  const [attemptId] = useState(randomUUID);
  const awaited = usePendingSignIn((pending) => pending.identifier);
  const [made, setProgress] = useState<Progress>();
  const progress: Progress = made ?? {
    step: awaited ? 'code' : 'identifier',
    identifier: awaited ?? '',
    code: '',
  };
  const { identifier } = progress;
  useWake(progress.step === 'identifier' ? 'requestCode' : 'verifyCode');

  const verify = async (code: string, signUp = progress.lapsed?.signUp): Promise<void> => {
    try {
      const answer = await callServer('verifyCode', { identifier, code, signUp, language, attemptId });
      if ('needsSignUp' in answer) return setProgress({ step: 'signUp', identifier, code });
      await withinTime(signInWithCustomToken(auth, answer.token).then(sessionStarted), TIMEOUT_MS);
    } catch (failure) {
      if (progress.step !== 'signUp' || !signUp || !needsNewCode(refusalOf(failure))) throw failure;
      setProgress({ step: 'code', identifier, code: '', lapsed: { signUp, failure } });
    }
  };

  return {
    ...progress,
    verify,
    awaitCode: (sentTo) => {
      keepForSignIn({ identifier: sentTo });
      setProgress({ step: 'code', identifier: sentTo, code: '' });
    },
    startOver: () => {
      keepForSignIn({ identifier: null });
      setProgress({ step: 'identifier', identifier, code: '' });
    },
  };
}
