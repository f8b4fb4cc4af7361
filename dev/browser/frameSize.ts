export const FRAME_WIDTH = 390;
export const FRAME_HEIGHT = 844;
export const BANNER_HEIGHT = 32;
