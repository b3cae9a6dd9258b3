/** The same for "Müller GmbH" and "MUELLER  GmbH.", so that both are one creditor. */
export const supplierKey = (name: string): string =>
	name
		.toLowerCase()
		.replace(/[äöü]/g, (umlaut) => `${umlaut.normalize('NFD')[0]}e`)
		.replaceAll('ß', 'ss')
		.replace(/[^\p{L}\p{N}]/gu, '') || name;
