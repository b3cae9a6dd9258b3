import { PDFDocument } from '@cantoo/pdf-lib';

import { readCii } from '@/__tests__/support/printed';
import { openSales, PAINTING } from '@/__tests__/support/sales';
import { line } from '@/__tests__/support/samples';

import { isCarriedCent, validate } from './validators';

const abroad = (country, vatId?) => ({
	vatId,
	address: { street: 'Ring 1', postcode: '1010', city: 'Anderswo', country },
});

const BUYERS = {
	standard: {},
	smallBusiness: {},
	reverseCharge: { vatId: 'DE811907980' },
	euService: abroad('AT', 'ATU13585627'),
	euGoods: abroad('AT', 'ATU13585627'),
	export: abroad('CH'),
	nonEuService: abroad('CH'),
};

/** One job with every kind of invoice and credit note, made through the API. */
async function issueJob(taxMode, format) {
	const office = await openSales({
		business: { smallBusiness: taxMode === 'smallBusiness' },
		customer: BUYERS[taxMode],
	});
	const terms = { format, buyerReference: 'Objekt 12', serviceDate: '2027-03-01' };
	const issue = async (draft) => {
		await office.patch(`/docs/${(await draft).id}`, terms);
		return office.finalise(draft);
	};
	const quote = await office.order({
		...PAINTING,
		...terms,
		taxMode,
		skonto: { percent: '2', days: 10 },
	});
	const down = await issue(office.act(quote, 'convert', { kind: 'downPayment', percent: '30' }));
	await office.pay(down, '2027-03-01', '300.00');
	const part = await issue(
		office.act(quote, 'convert', { kind: 'part', lines: [{ id: 'masking' }] }),
	);
	const final = await issue(office.act(quote, 'convert', { kind: 'final' }));
	const plain = await office.invoice({ ...terms, taxMode });
	const correction = await office.finalise(
		office.act(plain, 'credit', { lines: [line('1', '65.00')] }),
	);
	const cancellation = await office.finalise(office.act(plain, 'credit'));
	const finalCancelled = await office.finalise(office.act(final, 'credit'));
	const docs = [down, part, final, plain, correction, cancellation, finalCancelled];
	return Promise.all(docs.map((doc) => filesOf(office, doc)));
}

async function filesOf(office, doc) {
	const pdf = await office.get(`/files/${doc.pdfKey}`);
	const [attached] = (await PDFDocument.load(pdf)).getAttachments();
	const xml = attached?.data ?? (await office.get(`/files/${doc.fileKey}`));
	return { doc, format: doc.format, pdf, xml: Buffer.from(xml).toString() };
}

const JOBS = Object.keys(BUYERS).flatMap((mode) =>
	['zugferd', 'xrechnung'].map((format) => [mode, format]),
);
let issued;

beforeAll(async () => {
	const files = [];
	for (const [mode, format] of JOBS) files.push(...(await issueJob(mode, format)));
	const faults = await validate(files);
	issued = files.map((file, index) => ({ ...file, faults: faults[index] }));
});

it.each(JOBS)('a whole job under %s is valid as %s, with the totals of the API', (mode, format) => {
	const job = issued.filter(({ doc }) => doc.taxMode === mode && doc.format === format);
	expect(job).toHaveLength(7);
	for (const { doc, xml, faults } of job) {
		expect([doc.kind, faults.filter((fault) => !isCarriedCent(fault, doc))]).toEqual([
			doc.kind,
			[],
		]);
		expect(readCii(xml).totals).toMatchObject({
			TaxBasisTotalAmount: doc.netTotal,
			TaxTotalAmount: doc.vatTotal,
			GrandTotalAmount: doc.grossTotal,
		});
	}
});
