export * from './useSubmitHandler';
export * from './FormError';
export * from './FormField';
export * from './inputProps';
