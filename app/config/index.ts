export * from './limits';
export * from './palette';
export * from './spacing';
export * from './theme';
export * from './timing';
export * from './typography';
