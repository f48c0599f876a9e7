import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useServices } from '@/hooks/use-services';

import { useLinePerformer } from './use-line-performer';

/** Plays a sample of a voice or a recording, until the component unmounts or the app is left. */
export function usePreview() {
  const { audioOutput } = useServices();
  const reportError = useErrorReporter();
  const { perform, stop } = useLinePerformer();
  useAppStateChange((status) => status !== 'active' && stop());

  async function playPreview(...performance: Parameters<typeof perform>) {
    try {
      await audioOutput.activate();
      await perform(...performance);
    } catch (error) {
      reportError(error);
    }
  }

  return { playPreview, stopPreview: stop };
}
