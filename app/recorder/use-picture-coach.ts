import { useEffect, useEffectEvent, useState, type RefObject } from 'react';

import { createFrameAnalyzer, type FrameAnalysis } from '@/lib/coach/frame-analyzer';
import { getFramingStatus, getLightStatus, type FramingStatus, type LightStatus } from '@/lib/coach/picture-status';
import { createStabilizer } from '@/lib/coach/stabilizer';
import type { CoachStatus } from '@/lib/coach/tip';
import type { Guide } from '@/lib/recorder/guide';
import type { Camera } from '@/services/capture/types';

const SAMPLE_INTERVAL_MS = 700;

/** Samples the preview while `isEnabled`, and returns the steady status of its light and framing. */
export function usePictureCoach(cameraRef: RefObject<Camera | null>, guide: Guide, isEnabled: boolean) {
  const [status, setStatus] = useState<Omit<CoachStatus, 'sound'>>({ light: null, framing: null });
  const compareWithGuide = useEffectEvent((analysis: FrameAnalysis) => getFramingStatus(analysis, guide));

  useEffect(() => {
    if (!isEnabled) return;
    const analyzeFrame = createFrameAnalyzer();
    const stabilizeLight = createStabilizer<LightStatus>();
    const stabilizeFraming = createStabilizer<FramingStatus>();
    let isStopped = false;

    async function sampleFrame() {
      // A picture fails while the camera switches or the app is in the background; the next sample replaces it.
      const frame = await cameraRef.current?.sampleFrame().catch(() => null);
      if (isStopped) return;
      timer = setTimeout(sampleFrame, SAMPLE_INTERVAL_MS);
      if (!frame) return;
      const analysis = analyzeFrame(frame);
      const light = stabilizeLight(getLightStatus(analysis));
      const framing = stabilizeFraming(compareWithGuide(analysis));
      setStatus((current) => (current.light === light && current.framing === framing ? current : { light, framing }));
    }

    // The first sample waits too, while the camera's exposure settles.
    let timer = setTimeout(sampleFrame, SAMPLE_INTERVAL_MS);
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [cameraRef, isEnabled]);

  return status;
}
