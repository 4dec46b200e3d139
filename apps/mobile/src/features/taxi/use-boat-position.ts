import { BoatPosition } from '@river-ferry/contract/captains';
import { getBoatPosition, type Order } from '@river-ferry/contract/taxi';
import { topic } from '@river-ferry/contract/topics';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApi, useTopic } from '../../data/index.ts';

/** The newest position heard of, by socket or by request. It stays when the signal goes. */
export function useBoatPosition({ id, captain }: Order): BoatPosition | null {
  const api = useApi();
  const [position, setPosition] = useState<BoatPosition | null>(null);

  function hear(next: BoatPosition | null | undefined): void {
    if (next) setPosition((last) => (last && Date.parse(last.at) > Date.parse(next.at) ? last : next));
  }

  function ask(): void {
    // A failure shows as the position's growing age, and the next gap or poll asks again.
    api(getBoatPosition, { params: { id } }).then(
      (reply) => hear(reply.position),
      () => undefined,
    );
  }

  const askAtOnce = useEffectEvent(ask);
  useEffect(() => askAtOnce(), []);
  useTopic(captain && topic('boat_position', captain.id), {
    onEvent: (event) => event.kind === 'data' && hear(BoatPosition.safeParse(event.data).data),
    onGap: ask,
  });
  return position;
}
