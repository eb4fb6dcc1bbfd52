/** Screen components by route name. The first one is the start screen. */
export const SCREENS = {};
