const REGULAR = 'Inter_400Regular';
const MEDIUM = 'Inter_500Medium';
const SEMIBOLD = 'Inter_600SemiBold';
const BOLD = 'Inter_700Bold';

// Each weight is its own family: Android cannot pick a weight among fonts loaded at run time.
const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const TYPE = {
  tabTitle: { ...face(BOLD, 28, 34), letterSpacing: -0.5 },
  bandTitle: { ...face(BOLD, 22, 28), letterSpacing: -0.3 },
  title: { ...face(BOLD, 20, 26), letterSpacing: -0.2 },
  barTitle: face(SEMIBOLD, 17, 22),
  button: face(SEMIBOLD, 16, 20),
  input: face(REGULAR, 16, 22),
  section: face(BOLD, 15, 20),
  rowTitle: face(SEMIBOLD, 15, 20),
  body: face(REGULAR, 14, 20),
  label: face(MEDIUM, 14, 20),
  strong: face(SEMIBOLD, 14, 20),
  meta: face(REGULAR, 13, 18),
  caption: face(MEDIUM, 12, 16),
  badge: face(SEMIBOLD, 12, 16),
  capitals: { ...face(SEMIBOLD, 12, 16), letterSpacing: 0.5, textTransform: 'uppercase' },
} as const;

export type TypeVariant = keyof typeof TYPE;

// Twice a button's label. A heading is readable by then, and more would only crowd out the rest.
const LARGEST_SIZE = 32;

export const largestScaleOf = (variant: TypeVariant) => LARGEST_SIZE / TYPE[variant].fontSize;

export const scaledBy = (scale: number, type: { fontSize: number; lineHeight: number }) => ({
  fontSize: type.fontSize * scale,
  lineHeight: type.lineHeight * scale,
});

/** How far text grows in a bar or over a picture, where it can neither wrap nor scroll. */
export const BAR_SCALE = 1.3;
