import * as secondaryScreens from './secondary-screens';

/** A phone has the whole bundle installed, and inline requires defer each screen's evaluation. */
export const importScreens = () => Promise.resolve(secondaryScreens);
