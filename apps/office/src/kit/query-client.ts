import { Unreachable } from '@river-ferry/contract/client';
import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // "Offline" means that our server doesn't answer, whatever the browser believes.
    queries: { networkMode: 'always', retry: (failures, error) => error instanceof Unreachable && failures < 1 },
    mutations: { networkMode: 'always' },
  },
});

export function refreshReads(): void {
  void queryClient.invalidateQueries({ queryKey: ['api'] });
}
