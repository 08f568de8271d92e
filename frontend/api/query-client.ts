import { QueryClient } from '@tanstack/react-query';
import { RequestFailure } from './client';

// The device's word on the network is only a hint: the server may be on this machine or this Wi-Fi.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) =>
        failures < 2 && error instanceof RequestFailure && (error.status ?? 0) >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});
