/** Milliseconds. */
export const durations = { press: 90, fade: 180, sheet: 260, completion: 420 } as const;

export const PRESSED_SCALE = 0.97;

export const SPRING_CONFIG = { damping: 26, stiffness: 260, mass: 0.9 } as const;
