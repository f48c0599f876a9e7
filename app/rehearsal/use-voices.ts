import { useQuery } from '@tanstack/react-query';

import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useServices } from '@/hooks/use-services';
import type { Voice } from '@/services/voice/types';

const NO_VOICES: Voice[] = [];

/** Lists the installed voices, and again when the user returns from the system's settings. */
export function useVoices() {
  const { speech } = useServices();
  const { data, isPending, refetch } = useQuery({
    queryKey: ['voices'],
    queryFn: () => speech.listVoices(),
  });
  useAppStateChange((status) => {
    if (status === 'active') void refetch();
  });
  return { voices: data ?? NO_VOICES, areVoicesLoading: isPending };
}
