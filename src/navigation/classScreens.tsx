export const classScreens = <></>;
