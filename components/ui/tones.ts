/** The tinted background and the text colour of each tone of badge and notice. */
export const TONES = {
  neutral: { className: 'bg-surfaceMuted', color: 'textMuted' },
  accent: { className: 'bg-accent/15', color: 'accentText' },
  success: { className: 'bg-success/10', color: 'success' },
  warning: { className: 'bg-warning/10', color: 'warning' },
  danger: { className: 'bg-danger/10', color: 'danger' },
  info: { className: 'bg-info/10', color: 'info' },
  /** For use on top of video. */
  overlay: { className: 'bg-scrim/60', color: 'onScrim' },
} as const;

export type Tone = keyof typeof TONES;
