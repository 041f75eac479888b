export * from './comparison-table';
export * from './equal-width';
export * from './explanations';
export * from './full-performance-field';
export * from './recent-raise-chips';
export * from './tool-hero';
export * from './yearly-raise-field';
