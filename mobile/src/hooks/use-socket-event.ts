import { subscribeToEvent } from '@/lib/socket';
import type { ServerEventName, ServerEventPayload } from '@deskfolk/contract';
import { useEffect, useEffectEvent } from 'react';

export function useSocketEvent<Name extends ServerEventName>(
  name: Name,
  handler: (payload: ServerEventPayload<Name>) => void,
): void {
  const handleEvent = useEffectEvent(handler);
  useEffect(() => subscribeToEvent(name, (payload) => handleEvent(payload)), [name]);
}
