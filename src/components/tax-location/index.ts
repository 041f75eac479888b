export * from './gap-messages';
export * from './tax-location-editor';
export * from './state-select';
