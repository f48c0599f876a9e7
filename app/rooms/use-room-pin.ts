import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { useServices } from '@/hooks/use-services';
import { ACCOUNT_QUERY_KEY } from '@/hooks/use-session';
import { readSecureJson } from '@/services/cloud/secure-json';
import { pinSchema, type Room } from '@/shared/api/rooms';

const storedPinSchema = z.object({ pin: pinSchema, pinVersion: z.int() });

const getStoreKey = (roomId: string) => `room-pin.${roomId}`;
const getQueryKey = (roomId: string) => [ACCOUNT_QUERY_KEY, 'roomPin', roomId];

/** Returns the room's PIN, or null when another phone set it: the server holds only its hash. */
export function useRoomPin(room: Room): string | null {
  const { secureStore } = useServices();
  const readPin = () => readSecureJson(secureStore, getStoreKey(room.id), storedPinSchema);
  const { data } = useQuery({
    queryKey: getQueryKey(room.id),
    queryFn: readPin,
    initialData: readPin,
    staleTime: Infinity,
  });
  // Just after a change on this phone, `room` is one version behind.
  return data && data.pinVersion >= room.pinVersion ? data.pin : null;
}

export function useRoomPinActions() {
  const { secureStore } = useServices();
  const queryClient = useQueryClient();
  return {
    /** `room` is the server's response to the request that set `pin`. */
    savePin({ id, pinVersion }: Room, pin: string) {
      secureStore.setItem(getStoreKey(id), JSON.stringify({ pin, pinVersion }));
      queryClient.setQueryData(getQueryKey(id), { pin, pinVersion });
    },
    deletePin: (roomId: string) => secureStore.deleteItem(getStoreKey(roomId)),
  };
}
