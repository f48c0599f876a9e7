export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);
