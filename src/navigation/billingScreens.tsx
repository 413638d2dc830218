/** In each tab's stack, and in a lapsed member's stack. */
export const billingScreens = <></>;

/** In the root stack, for active and lapsed members. */
export const fileScreens = <></>;
