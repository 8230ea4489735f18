// Design tokens: colors, metrics, typography and the brand mark.

export * from './brand';
export * from './colors';
export * from './metrics';
export * from './typography';
