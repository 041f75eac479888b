export * from './large-text';
export * from './palette';
export * from './shared-style';
export * from './spacing';
export * from './theme';
export * from './typography';
