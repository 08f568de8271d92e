import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

/** A request, with the type of its reply. Only this folder makes them, so no other holds a URL. */
export interface Call<Reply = void> extends AxiosRequestConfig {
  /** The schema that the server's route names. It gives the reply its type, and checks nothing at run time. */
  readonly reply?: z.ZodType<Reply>;
}

export const defineCall = <Reply = void>(call: Call<Reply>) => call;

/** A repeat with the same key changes nothing, and gets the first reply. */
export const withKey = (key: string) => ({ 'idempotency-key': key });
