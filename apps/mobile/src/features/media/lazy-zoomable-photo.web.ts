// Browsers zoom the page themselves, so the web build omits the gesture libraries.
export { SlideImage as ZoomablePhoto } from './slide-parts';
