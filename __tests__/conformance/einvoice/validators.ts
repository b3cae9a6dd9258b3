import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { homedir, tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';

import { XMLParser } from 'fast-xml-parser';

import { sharedPath } from '@/__tests__/support/shared';

const TOOLS =
	process.env.VALIDATORS_DIR ??
	join(process.env.XDG_CACHE_HOME ?? join(homedir(), '.cache'), 'freelancer-office/validators');
const JAVA_HOME = join(TOOLS, 'verapdf/lib/jvm');
const XSD = sharedPath('data/einvoice/xsd-cii-d16b/CrossIndustryInvoice_100pD16B.xsd');

const run = (command, args) =>
	promisify(execFile)(command, args, { env: { ...process.env, JAVA_HOME }, maxBuffer: 1e9 });

const parser = new XMLParser({ ignoreAttributes: false, removeNSPrefix: true });
const list = (value) => [value ?? []].flat();

/** Every assertion that failed as an error or a warning. */
function ruleFaults(report) {
	const output = parser.parse(readFileSync(report))['schematron-output'];
	if (!output['fired-rule']) return ['no rule was applied'];
	return list(output['failed-assert'])
		.filter((assertion) => assertion['@_flag'] !== 'information')
		.map((assertion) => assertion['@_id']);
}

/** Mustang's verdict covers only the XML, and passes warnings, so each part is read. */
function mustangFaults(report, parts) {
	const { validation } = parser.parse(readFileSync(report));
	return parts.flatMap((part) => {
		const { summary, messages } = validation[part] ?? {};
		const texts = ['error', 'warning', 'exception'].flatMap((kind) => list(messages?.[kind]));
		return [
			...(summary?.['@_status'] === 'valid' ? [] : [`Mustang: invalid ${part}`]),
			...texts.map((message) => `Mustang: ${message['#text'] ?? message}`),
		];
	});
}

async function judgePdfs(folder) {
	// It exits with 1 when a file is not compliant; the report says which.
	const { stdout } = await run(join(TOOLS, 'verapdf/bin/verapdf'), [
		...['--flavour', '3b', '--format', 'json', folder],
	]).catch((failure) => failure);
	return new Map(
		JSON.parse(stdout).report.jobs.map((job) => [
			basename(job.itemDetails.name),
			job.validationResult?.[0]?.compliant,
		]),
	);
}

function faultsOf(path, format, compliant) {
	const pdfFaults = compliant.get(`${basename(path)}.pdf`) ? [] : ['veraPDF: not PDF/A-3b'];
	if (format === 'pdf') return pdfFaults;
	return [
		...pdfFaults,
		...[readFileSync(`${path}.xml.xsd`, 'utf8')].filter(Boolean).map((text) => `XSD: ${text}`),
		...ruleFaults(`${path}.xml.en16931`),
		...(format === 'xrechnung'
			? [...ruleFaults(`${path}.xml.xrechnung`), ...mustangFaults(`${path}.xml.mustang`, ['xml'])]
			: mustangFaults(`${path}.pdf.mustang`, ['pdf', 'xml'])),
	];
}

/** For each `{format, pdf, xml}`, what the XSD, both rule sets, Mustang and veraPDF object to. */
export async function validate(documents) {
	if (!existsSync(JAVA_HOME)) throw new Error('Run .ci/install-validators first.');
	const folder = mkdtempSync(join(tmpdir(), 'e-invoices-'));
	try {
		const paths = documents.map(({ format, pdf, xml }, index) => {
			const path = join(folder, `${index}.${format}`);
			writeFileSync(`${path}.pdf`, pdf);
			if (xml) writeFileSync(`${path}.xml`, xml);
			return path;
		});
		const compliant = await judgePdfs(folder);
		await run(join(JAVA_HOME, 'bin/java'), [
			...['-cp', join(TOOLS, 'jars/*'), join(__dirname, 'Validate.java'), XSD, folder],
		]);
		return paths.map((path, index) => faultsOf(path, documents[index].format, compliant));
	} finally {
		rmSync(folder, { recursive: true });
	}
}

/** With gross prices or deductions the stored VAT may lie a cent from rate × net, as intended. */
export function isCarriedCent(fault, { priceMode, deductions }) {
	const totals = /Payable total in XML is (\S+), but calculated total is (\S+) /.exec(fault);
	const isCarried = priceMode === 'gross' || deductions.length > 0;
	return isCarried && totals !== null && Math.abs(Number(totals[1]) - Number(totals[2])) < 0.015;
}
