import type { AxiosRequestConfig } from 'axios';

/** A request, with the type of its reply. Only this folder makes them, so no other holds a URL. */
export interface Call<Reply = void> extends AxiosRequestConfig {
  /** For the compiler only. */
  readonly replyType?: Reply;
}

/** A repeat with the same key changes nothing, and gets the first reply. */
export const withKey = (key: string) => ({ 'idempotency-key': key });
