export * from './column-chart';
export * from './comparison-bars';
export * from './line-chart';
export { clamp, sampleEvenly } from './scale';
export * from './step-chart';
export * from './value-legend';
export * from './use-chart-selection';
export * from './format-axis';
