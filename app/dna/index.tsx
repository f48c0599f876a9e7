export const dnaScreens = <></>;
