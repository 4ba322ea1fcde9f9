export * from './colors';
export * from './landscape-palettes';
export * from './metrics';
export * from './typography';
export * from './useTheme';
