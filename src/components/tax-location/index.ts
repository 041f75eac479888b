export * from './gap-messages';
export * from './tax-location-editor';
