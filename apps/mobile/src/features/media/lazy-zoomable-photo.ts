import { lazy } from 'react';

/** Keeps the gesture and animation libraries from being initialized until a photo is opened. */
export const ZoomablePhoto = lazy(async () => ({
  default: (await import('./zoomable-photo')).ZoomablePhoto,
}));
