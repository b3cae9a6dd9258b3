import { refuse } from '@/server/http/refusal';

export interface Mail {
	to: string;
	subject: string;
	text: string;
	html?: string;
	/** Shown as the sender; the address is always the operator's. */
	senderName?: string;
	replyTo?: string | null;
	attachments?: { filename: string; content: Buffer; contentType?: string }[];
}

export type Mailer = (mail: Mail) => Promise<void>;

/** A mail server that hangs must not hold a request for longer than this. */
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

export function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
	const address = /<(.+)>/.exec(from)?.[1] ?? from;
	const transportUrl = new URL(url);
	for (const [name, ms] of Object.entries(TIMEOUTS)) {
		if (!transportUrl.searchParams.has(name)) transportUrl.searchParams.set(name, String(ms));
	}
	return async ({ senderName, replyTo, ...mail }) => {
		const { createTransport } = await import('nodemailer');
		await createTransport(transportUrl.href).sendMail({
			...mail,
			from: senderName ? { name: senderName, address } : from,
			replyTo: replyTo ?? undefined,
		});
	};
}

export const requireMailer = ({ mailer }: { mailer: Mailer | null }): Mailer =>
	mailer ?? refuse('via', 'mailNotSetUp', { status: 409 });

/** Returns only once the mail server has taken the mail. */
export async function sendMail(services: { mailer: Mailer | null }, mail: Mail): Promise<void> {
	await requireMailer(services)(mail).catch((error: Error) =>
		refuse('', 'mailFailed', { status: 424, params: { reason: error.message } }),
	);
}
