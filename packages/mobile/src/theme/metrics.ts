// Spacing, corner radii and touch target sizes, in points.

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, page: 20 } as const;

export type SpacingName = keyof typeof spacing;

export const radius = { sm: 8, md: 12, lg: 16, xl: 22, full: 999 } as const;

export const touchTarget = { minimum: 44, regular: 52, driver: 64 } as const;
