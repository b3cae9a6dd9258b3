import { Platform } from 'react-native';

/** Lets a browser leave lines out of layout and paint while they are out of sight. */
export const SKIPPED_OFF_SCREEN: object =
	Platform.OS === 'web'
		? { style: { contentVisibility: 'auto', containIntrinsicHeight: 'auto 52px' } }
		: {};
