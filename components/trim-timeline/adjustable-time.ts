import type { ViewProps } from 'react-native';

import { formatPreciseTimecode } from '@/lib/export-job/frame-time';
import { clamp } from '@/lib/math';

const ADJUST_STEP_MS = 500;

export interface AdjustableTime {
  label: string;
  valueMs: number;
  minMs: number;
  maxMs: number;
  onChange(valueMs: number): void;
}

/** Returns the props with which a screen reader's swipe up or down moves a time. */
export function getAdjustableProps({ label, valueMs, minMs, maxMs, onChange }: AdjustableTime): ViewProps {
  return {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': Math.round(minMs),
    'aria-valuemax': Math.round(maxMs),
    'aria-valuenow': Math.round(valueMs),
    'aria-valuetext': formatPreciseTimecode(valueMs),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction({ nativeEvent }) {
      const stepMs = nativeEvent.actionName === 'increment' ? ADJUST_STEP_MS : -ADJUST_STEP_MS;
      onChange(clamp(valueMs + stepMs, minMs, maxMs));
    },
  };
}
