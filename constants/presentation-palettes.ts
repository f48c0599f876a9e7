export const PRESENTATION_PALETTES = {
  navy: { paper: '#FFFFFF', tint: '#EDF0F6', accent: '#855C0F', ink: '#14213D' },
  linen: { paper: '#FAF6EF', tint: '#EDE3D3', accent: '#8C3B2E', ink: '#2B2420' },
  coral: { paper: '#FFFFFF', tint: '#FDEAE3', accent: '#BE3A26', ink: '#27171C' },
  sage: { paper: '#FCFCF7', tint: '#E2ECDB', accent: '#35664A', ink: '#1F2D25' },
  mono: { paper: '#FFFFFF', tint: '#F0F0F0', accent: '#5C5C5C', ink: '#111111' },
  midnight: { paper: '#10141D', tint: '#1F2738', accent: '#E3B456', ink: '#F0F2F6' },
} as const;

export type PaletteName = keyof typeof PRESENTATION_PALETTES;
export const PALETTE_NAMES = Object.keys(PRESENTATION_PALETTES) as PaletteName[];
