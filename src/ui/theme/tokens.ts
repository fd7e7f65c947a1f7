export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

/** Horizontal padding of a screen. */
export const GUTTER = 16;

export const CORNERS = { badge: 12, control: 16, card: 20, sheet: 24, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

/** Minimum height of an input. */
export const FIELD_HEIGHT = 48;

/** Configurations for Reanimated's `withSpring`, which follows the reduced-motion setting. */
export const SPRINGS = {
  /** Press feedback and sliding selections; no visible overshoot. */
  snappy: { mass: 0.6, damping: 26, stiffness: 420 },
  /** Ticks and celebrations. */
  bouncy: { mass: 0.7, damping: 11, stiffness: 260 },
  /** Rings and bars. */
  gentle: { mass: 1, damping: 22, stiffness: 120, overshootClamping: true },
} as const;
