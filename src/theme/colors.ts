/** The same in both themes: fills under white text, and what lies over photos. */
const FIXED = {
  primaryFill: '#2563EB',
  successFill: '#047857',
  successFillEnd: '#065F46',
  dangerFill: '#DC2626',
  warningFill: '#B45309',
  onFill: '#FFFFFF',
  veil: 'rgba(255,255,255,0.16)',
  darkVeil: 'rgba(2,6,23,0.24)',
  shade: 'rgba(2,6,23,0.66)',
  paper: '#FFFFFF',
  clear: 'transparent',
};

/** Too faint to see. On Android, a gesture hears a touch through any view that has no background. */
export const TOUCH_STOP = { backgroundColor: '#00000001' };

export const LIGHT = {
  ...FIXED,
  page: '#FFFFFF',
  panel: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  field: '#F8FAFC',
  border: '#E2E8F0',
  stage: '#E2E8F0',
  scrim: 'rgba(0,0,0,0.5)',
  text: '#0F172A',
  secondText: '#475569',
  faintText: '#64748B',
  primary: '#2563EB',
  primaryTint: '#E7F0FE',
  onPrimaryTint: '#1D4ED8',
  success: '#047857',
  danger: '#DC2626',
  warning: '#B45309',
  toast: '#1E293B',
  onToast: '#F1F5F9',
  toastAction: '#93C5FD',
};

export type Palette = typeof LIGHT;
export type ColorName = keyof Palette;

export const DARK: Palette = {
  ...FIXED,
  page: '#0F172A',
  panel: '#1E293B',
  card: '#1E293B',
  inset: '#334155',
  field: '#0F172A',
  border: '#334155',
  stage: '#020617',
  scrim: 'rgba(0,0,0,0.7)',
  text: '#F1F5F9',
  secondText: '#CBD5E1',
  faintText: '#94A3B8',
  primary: '#60A5FA',
  primaryTint: '#1E3358',
  onPrimaryTint: '#93C5FD',
  success: '#10B981',
  danger: '#F87171',
  warning: '#F59E0B',
  toast: '#E2E8F0',
  onToast: '#0F172A',
  toastAction: '#1D4ED8',
};

/** For icons and their tinted squares, never for text. */
export const ACCENTS = {
  blue: '#3B82F6',
  red: '#EF4444',
  green: '#10B981',
  amber: '#F59E0B',
  violet: '#8B5CF6',
  pink: '#EC4899',
  cyan: '#06B6D4',
  orange: '#F97316',
};

export type Accent = keyof typeof ACCENTS;

/** A step lighter, as a thin outline in the accent itself sinks into dark slate. */
export const ACCENTS_ON_DARK: Record<Accent, string> = {
  blue: '#60A5FA',
  red: '#F87171',
  green: '#34D399',
  amber: '#FBBF24',
  violet: '#A78BFA',
  pink: '#F472B6',
  cyan: '#22D3EE',
  orange: '#FB923C',
};

/** The accent at 12.5%. */
export const tintOf = (accent: Accent) => `${ACCENTS[accent]}20`;
