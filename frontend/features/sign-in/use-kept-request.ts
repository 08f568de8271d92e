import { HOUR } from '@shared-recipe-shopping/core';
import { useEffect, useState } from 'react';
import { smallStore } from '@/device/small-store';
import { recordFormat, storedRecord } from '@/device/stored-record';
import { codeRequestSchema, type CodeRequest } from './code-request';

const stored = storedRecord(smallStore, 'sign-in-request', recordFormat(codeRequestSchema));
const KEPT_FOR = HOUR;

export const forgetKeptRequest = () => stored.remove().catch(() => {});

export async function readKeptRequest() {
  const kept = await stored.read().catch(() => undefined);
  if (kept && Date.now() < kept.resendAt + KEPT_FOR) return kept;
  await forgetKeptRequest();
}

/** The code that is being waited for. A phone may close the app while its user reads the mail. */
export function useKeptRequest() {
  const [state, setState] = useState<{ request?: CodeRequest }>();
  useEffect(() => {
    void readKeptRequest().then((request) => setState({ request }));
  }, []);

  function setRequest(request: CodeRequest | undefined) {
    setState({ request });
    if (request) stored.write({ ...request, failure: undefined }).catch(() => {});
    else void forgetKeptRequest();
  }
  return { loaded: state !== undefined, request: state?.request, setRequest };
}
