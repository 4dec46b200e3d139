import { setPresence } from '@river-ferry/contract/captains';
import { useMutation } from '@tanstack/react-query';
import { useApi, useSaveRow } from '../../data/index.ts';
import { notifications } from '../../platform/notifications.ts';
import { captainResource } from '../../sync/resources/captain.ts';
import { showFailure } from '../../ui/index.ts';

/** Not queued: an "online" that arrived an hour late would offer a boat that has gone home. */
export function usePresence(): { set(online: boolean): void; isChanging: boolean } {
  const api = useApi();
  const keep = useSaveRow(captainResource);
  const { mutate, isPending } = useMutation({
    async mutationFn(online: boolean) {
      if (online) await notifications.askPermission();
      await keep((await api(setPresence, { body: { online } })).captain);
    },
    onError: showFailure,
  });
  return { set: mutate, isChanging: isPending };
}
