import type { Call } from './call';

export const serverCalls = { health: (): Call<{ status: 'ok' }> => ({ url: '/health' }) };
