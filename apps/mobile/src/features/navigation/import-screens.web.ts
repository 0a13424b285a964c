export const importScreens = () => import('./secondary-screens');
