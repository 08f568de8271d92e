import { HOUR } from '@shared-recipe-shopping/core';
import { useEffect, useState } from 'react';
import { smallStore } from '@/device/small-store';
import { fromStored, toStored } from '@/sync/stored-format';
import type { CodeRequest } from './code-request';

const KEY = 'sign-in-request';
const KEPT_FOR = HOUR;

export const forgetKeptRequest = () => smallStore.remove(KEY).catch(() => {});

async function readKeptRequest() {
  const kept = fromStored<CodeRequest>(await smallStore.get(KEY).catch(() => undefined));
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
    if (request) smallStore.set(KEY, toStored({ ...request, failure: undefined })).catch(() => {});
    else void forgetKeptRequest();
  }
  return { loaded: state !== undefined, request: state?.request, setRequest };
}
