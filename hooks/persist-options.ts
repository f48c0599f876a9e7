import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Returns the options for a zustand store kept under `name`. A stored value that fails `schema` is ignored. */
export function createPersistOptions<State extends object>(
  name: string,
  schema: ZodType<State>,
): PersistOptions<State> {
  return {
    name,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: (state) => schema.parse(state),
    merge: (stored, current) => schema.safeParse(stored).data ?? current,
  };
}
