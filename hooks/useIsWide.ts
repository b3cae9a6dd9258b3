import { useWindowDimensions } from 'react-native';

/** From this width on, the side rail replaces the tab bar and screens may use two columns. */
const WIDE = 1024;

export const useIsWide = () => useWindowDimensions().width >= WIDE;
