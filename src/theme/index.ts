export * from './palette';
export * from './spacing';
export * from './theme';
export * from './typography';
