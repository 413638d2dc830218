export const activityScreens = <></>;
