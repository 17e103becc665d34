export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radius = { small: 8, field: 12, card: 16, hero: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, tabBar: 64 } as const;

/** Durations in milliseconds. */
export const durations = { fast: 120, normal: 200, slow: 320 } as const;
