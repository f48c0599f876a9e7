import type { SampledFrame } from './frame';
import type { SubjectSample } from './subject';

export function trackSubject(frames: SampledFrame[]): SubjectSample[] {
  return frames.map(({ atMs }) => ({ atMs, box: null }));
}
