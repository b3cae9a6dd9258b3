/** Only Android has a launcher. */
export function useLauncherShortcut() {}
