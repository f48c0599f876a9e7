import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';

import { createLinePerformer } from './line-performer';

/** Returns a performer that falls silent when the component unmounts. */
export function useLinePerformer() {
  const services = useServices();
  const [performer] = useState(() => createLinePerformer(services));
  useEffect(() => performer.stop, [performer]);
  return performer;
}
