export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, wide: 32, huge: 40 } as const;

export const RADIUS = {
  badge: 4,
  thumbnail: 8,
  control: 12,
  tile: 14,
  card: 16,
  sheet: 24,
  round: 999,
} as const;

/** Android's least size for anything that is tapped. */
export const TOUCH_TARGET = 48;

export const OPACITY = { pressed: 0.7, disabled: 0.45 } as const;

export const SHADOW = {
  card: '0 2px 8px rgba(0,0,0,0.10)',
  paper: '0 2px 12px rgba(2,6,23,0.22)',
  dialog: '0 4px 20px rgba(0,0,0,0.15)',
  tabBar: '0 -2px 8px rgba(0,0,0,0.05)',
  raisedButton: '0 4px 12px rgba(37,99,235,0.35)',
} as const;

export const MOTION_MS = 200;
