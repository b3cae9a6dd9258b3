import { execFileSync } from 'node:child_process';

import { XMLParser } from 'fast-xml-parser';

// pdf.js loads itself with a dynamic import, which Jest's sandbox refuses.
const EXTRACT = `
const { extractText } = require('unpdf');
extractText(new Uint8Array(require('node:fs').readFileSync(0)))
	.then(({ text }) => process.stdout.write(JSON.stringify(text)));`;

/** The text of each page, with every run of white space as one space. */
export const pagesOf = (pdf) =>
	JSON.parse(execFileSync(process.execPath, ['-e', EXTRACT], { input: pdf }).toString()).map(
		(page) => page.replace(/\s+/g, ' '),
	);

export const textOf = (pdf) => pagesOf(pdf).join(' ');

const REPEATED = /^(IncludedSupplyChainTradeLineItem|SpecifiedTaxRegistration|IncludedNote)$/;

const parser = new XMLParser({
	removeNSPrefix: true,
	parseTagValue: false,
	trimValues: false,
	isArray: (name, path) =>
		REPEATED.test(name) || String(path).endsWith('HeaderTradeSettlement.ApplicableTradeTax'),
});

/** The parts of a Cross Industry Invoice. */
export function readCii(xml) {
	const invoice = parser.parse(xml).CrossIndustryInvoice;
	const trade = invoice.SupplyChainTradeTransaction;
	const settlement = trade.ApplicableHeaderTradeSettlement;
	return {
		head: invoice.ExchangedDocument,
		agreement: trade.ApplicableHeaderTradeAgreement,
		settlement,
		totals: settlement.SpecifiedTradeSettlementHeaderMonetarySummation,
		lines: trade.IncludedSupplyChainTradeLineItem.map((line) => ({
			name: line.SpecifiedTradeProduct.Name,
			qty: line.SpecifiedLineTradeDelivery.BilledQuantity,
			price: line.SpecifiedLineTradeAgreement.NetPriceProductTradePrice.ChargeAmount,
			net: line.SpecifiedLineTradeSettlement.SpecifiedTradeSettlementLineMonetarySummation
				.LineTotalAmount,
		})),
	};
}
