/** In each tab's stack. */
export const workoutScreens = <></>;

/** In the root stack, covering the tab bar. */
export const loggerScreens = <></>;
