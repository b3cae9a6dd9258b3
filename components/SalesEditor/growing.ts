import { Platform, type TextInputProps } from 'react-native';

/** Makes an input as tall as its text. A phone's does that by itself. */
export const growing = (minHeight: number): TextInputProps => ({
	multiline: true,
	style: { minHeight, ...(Platform.OS === 'web' && { fieldSizing: 'content' }) },
	...(Platform.OS === 'web' && { rows: 1 }),
});
