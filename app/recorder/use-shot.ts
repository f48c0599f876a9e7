import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useRequirements } from '@/hooks/use-project';
import { computeGuide, computePreviewBounds, selectRatio, type Orientation } from '@/lib/recorder/guide';
import type { TakeKind } from '@/lib/requirements/requirements';
import type { Framing } from '@/shared/framing';
import type { Ratio } from '@/shared/ratio';
import { SECOND_MS } from '@/shared/units';

import type { RecorderRoutes } from './routes';

interface ShotChoices {
  kind?: TakeKind;
  framing?: Framing;
  ratio?: Ratio;
}

/** Describes the shot to record: the user's choices, else the route's, else the brief's. */
export function useShot({ projectId, ...routeChoices }: RecorderRoutes['Recorder']) {
  const requirements = useRequirements(projectId);
  const window = useWindowDimensions();
  const [choices, setChoices] = useState<ShotChoices>(routeChoices);
  const orientation: Orientation = window.width > window.height ? 'landscape' : 'portrait';
  const framing = choices.framing ?? requirements.framing ?? 'mediumCloseUp';
  const requestedRatios = choices.ratio ? [choices.ratio] : requirements.ratios;
  const { ratio, shouldTurnPhone } = selectRatio(requestedRatios, orientation);

  return {
    projectId,
    kind: choices.kind ?? 'scene',
    framing,
    orientation,
    shouldTurnPhone,
    /** The ratio to deliver, which the phone's orientation may not suit yet. */
    ratio: (shouldTurnPhone && requestedRatios[0]) || ratio,
    guide: computeGuide(framing, ratio, orientation),
    previewBounds: computePreviewBounds(window, orientation),
    maxDurationMs: requirements.maxDurationSec && requirements.maxDurationSec * SECOND_MS,
    choose: (changes: ShotChoices) => setChoices((current) => ({ ...current, ...changes })),
  };
}

export type Shot = ReturnType<typeof useShot>;
