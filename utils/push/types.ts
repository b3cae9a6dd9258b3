export interface PushMessage {
	key: string;
	title: string;
	body: string;
	link: string;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** Notifications without a vendor: the app asks its own server, and the device shows them. */
export interface PushChannel {
	/** The token by which the server knows this installation. */
	register(): Promise<string>;
	/** Calls `handler` with the link of a notification that the user opened; returns the way out. */
	onReceive(handler: (link: string) => void): () => void;
	permission(): Promise<PushPermission>;
	requestPermission(): Promise<PushPermission>;
	show(message: PushMessage): Promise<void>;
	/** Replaces all that waits to be shown while the app is closed. */
	schedule(messages: (PushMessage & { at: string })[]): Promise<void>;
}
