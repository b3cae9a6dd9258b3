import type { TaxFiling } from './filing';

/** For the demo and tests: it passes everything and sends nothing, and its ticket says so. */
export const cannedFiling: TaxFiling = {
	name: 'demo',
	notice: null,
	needsCertificate: false,
	validate: async () => ({ outcome: 'passed', messages: [] }),
	send: async ({ period }) => ({ outcome: 'accepted', ticket: `DEMO-${period}`, messages: [] }),
};
