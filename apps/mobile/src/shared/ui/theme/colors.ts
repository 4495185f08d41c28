export const colors = {
  page: '#F8F9FF',
  card: '#FFFFFF',
  tint: '#EFF4FF',
  tintStrong: '#DCE9FF',
  navy: '#002D72',
  petrol: '#00668A',
  teal: '#0D9488',
  text: '#0F172A',
  secondary: '#566377',
  hairline: '#E2E8F0',
  inputEdge: '#747782',
  control: '#E6E9F0',
  scrim: 'rgba(15, 23, 42, 0.45)',
  good: '#046D40',
  goodTint: '#F0FDF4',
  goodEdge: '#BBF7D0',
  warning: '#9A6700',
  warningTint: '#FFF6DA',
  warningEdge: '#FDE29A',
  error: '#BA1A1A',
  errorTint: '#FFDAD6',
} as const;

/** The colours that text may have. */
export const TONES = {
  text: colors.text,
  secondary: colors.secondary,
  navy: colors.navy,
  good: colors.good,
  warning: colors.warning,
  error: colors.error,
  inverse: colors.card,
} as const;

export type Tone = keyof typeof TONES;

/** Text and ground that go together, for badges and notices. */
export const MOODS = {
  neutral: { tone: 'text', ground: colors.tint, edge: colors.tint, accent: colors.petrol },
  good: { tone: 'good', ground: colors.goodTint, edge: colors.goodEdge, accent: colors.good },
  warning: { tone: 'warning', ground: colors.warningTint, edge: colors.warningEdge, accent: colors.warning },
  error: { tone: 'error', ground: colors.errorTint, edge: colors.errorTint, accent: colors.error },
} as const;

export type Mood = keyof typeof MOODS;
