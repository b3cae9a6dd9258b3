import type { Declaration } from '@/templates/elster/xml';

/** Something the filing service said, in its own words. */
export interface ServiceMessage {
	level: 'error' | 'hint';
	text: string;
	/** The form's field, as the service names it. */
	field?: string;
}

/** `unavailable`: the service could not judge the return at all. */
export interface Verdict {
	outcome: 'passed' | 'rejected' | 'unavailable';
	messages: ServiceMessage[];
}

/** `notSent`: nothing left this server. `unknown`: the return may or may not have arrived. */
export type Receipt = { messages: ServiceMessage[] } & (
	{ outcome: 'accepted'; ticket: string } | { outcome: 'rejected' | 'notSent' | 'unknown' }
);

/** The taxpayer's certificate file in base64, and its PIN. They live for one call. */
export interface Credentials {
	certificate: string;
	pin: string;
}

/** Checks and sends returns. */
export interface TaxFiling {
	name: 'eric' | 'demo';
	/** The tax authority's privacy notice, which ERiC's licence wants read before sending. */
	notice: string | null;
	needsCertificate: boolean;
	validate(declaration: Declaration): Promise<Verdict>;
	send(declaration: Declaration, credentials: Credentials): Promise<Receipt>;
}

/** The service's last word on a return, kept with it. */
export interface ServiceReport {
	name: TaxFiling['name'];
	step: 'validate' | 'send';
	outcome: Verdict['outcome'] | Receipt['outcome'];
	messages: ServiceMessage[];
}
