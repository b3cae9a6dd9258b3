/** A file on this device, as the pickers and the camera hand it over. */
export interface LocalFile {
	uri: string;
	name: string;
	mimeType: string;
}

export interface FileContent {
	bytes: Uint8Array<ArrayBuffer>;
	mimeType: string;
	name?: string;
}
