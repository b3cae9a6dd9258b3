/** Gives the function that loads a new version, once one waits. Android updates by a new APK. */
export const useAppUpdate = (): (() => void) | undefined => undefined;
