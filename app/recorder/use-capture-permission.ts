import { useEffect, useState } from 'react';

import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useServices } from '@/hooks/use-services';
import type { CapturePermission } from '@/services/capture/types';

/** Asks for the camera and the microphone once, and reads them again when the user returns from the settings. */
export function useCapturePermission() {
  const { capture } = useServices();
  const reportError = useErrorReporter();
  // Undefined until the user has answered.
  const [missingPermission, setMissingPermission] = useState<CapturePermission | null>();

  useEffect(() => {
    capture.findMissingPermission({ shouldPrompt: true }).then(setMissingPermission, reportError);
  }, [capture, reportError]);

  useAppStateChange((status) => {
    if (status !== 'active' || !missingPermission) return;
    capture.findMissingPermission({ shouldPrompt: false }).then(setMissingPermission, reportError);
  });

  return { isGranted: missingPermission === null, missingPermission };
}
