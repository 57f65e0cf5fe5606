export { PhotoStrip } from './PhotoStrip';
export { useProductPhotos } from './useProductPhotos';
