export * from './api';
export { CACHE_TAGS, type CacheTag } from './baseApi';
export * from './errors';
export type * from './generated';
export * from './imageApi';
export * from './orderRules';
export * from './paging';
export * from './productRules';
