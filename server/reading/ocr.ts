import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import {
	createScheduler,
	createWorker,
	type Line,
	OEM,
	PSM,
	type Scheduler,
	type Word,
} from 'tesseract.js';

import type { ReadingContext } from '@/domain/reading/reading';
import { isSettled } from '@/domain/reading/readText';

import { cropToPaper, type Page, treated, type Treatment, turned } from './pageImage';

const BOLD: Treatment = { width: 1200, blur: 1.6, tones: [0.82, 0.86] };
const SMALL: Treatment = { width: 650, blur: 0.6, tones: [0.3, 0.95] };
const SOFT: Treatment = { width: 800, blur: 1.2, tones: [0.6, 0.9] };
const PLAIN: Treatment = { width: 1000, blur: 0.8, tones: [0.45, 0.92] };

/** Upright print scores about 80, and print on its side or head about 30. */
const UPRIGHT_CONFIDENCE = 55;
const NOISE_CONFIDENCE = 40;

async function startEngine() {
	const data = createRequire(import.meta.url).resolve('@tesseract.js-data/deu');
	// With a path and no cache, nothing is downloaded and nothing written.
	const options = { langPath: join(dirname(data), '4.0.0_best_int'), cacheMethod: 'none' };
	const engine = await createWorker('deu', OEM.LSTM_ONLY, options);
	await engine.setParameters({
		tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
		user_defined_dpi: '300',
		tessedit_do_invert: '0',
	});
	return engine;
}

async function startEngines(): Promise<Scheduler> {
	const scheduler = createScheduler();
	for (const engine of await Promise.all([startEngine(), startEngine()]))
		scheduler.addWorker(engine);
	return scheduler;
}

let engines: Promise<Scheduler> | undefined;

/** Logos, stains and the paper's edge come out as short or doubtful words at a line's start. */
function withoutSpecks({ words }: Line): string {
	const isPrint = ({ text, confidence }: Word) =>
		/\d\d|\d[.,]\d/.test(text) || confidence >= (/\p{L}{3}/u.test(text) ? 40 : 85);
	const start = words.findIndex(isPrint);
	return start < 0
		? ''
		: words
				.slice(start)
				.map(({ text }) => text)
				.join(' ');
}

async function pass(page: Page, treatment: Treatment) {
	const [scheduler, image] = await Promise.all([
		(engines ??= startEngines()),
		treated(page, treatment),
	]);
	const { data } = await scheduler.addJob(
		'recognize',
		image,
		{ rotateAuto: true },
		{ blocks: true },
	);
	const lines = (data.blocks ?? []).flatMap(({ paragraphs }) =>
		paragraphs.flatMap((one) => one.lines),
	);
	const text = lines.map(withoutSpecks).filter(Boolean).join('\n');
	// Print on its side can come out as single signs of which the engine is fairly sure.
	return { page, text, confidence: /\p{L}{4}/u.test(text) ? data.confidence : 0 };
}

type Pass = Awaited<ReturnType<typeof pass>>;

const bestFirst = (passes: Pass[]) => passes.toSorted((a, b) => b.confidence - a.confidence);

const passesOf = (page: Page, treatments: Treatment[]) =>
	Promise.all(treatments.map((treatment) => pass(page, treatment)));

const tryTurns = (page: Page, turns: number[]) =>
	Promise.all(turns.map(async (degrees) => pass(await turned(page, degrees), SMALL)));

/** The first passes over the page, turned the way in which it reads best. */
async function uprightPasses(page: Page): Promise<Pass[]> {
	const asItLies = () => passesOf(page, [BOLD, SMALL]);
	const onItsSide = () => tryTurns(page, [90, 270]);
	const attempts = page.width > page.height ? [onItsSide, asItLies] : [asItLies, onItsSide];
	let passes: Pass[] = [];
	for (const attempt of [...attempts, () => tryTurns(page, [180])]) {
		passes = bestFirst([...passes, ...(await attempt())]);
		if (passes.some(({ confidence }) => confidence >= UPRIGHT_CONFIDENCE)) break;
	}
	return passes.filter((one) => one.page === passes[0]?.page);
}

const textsOf = (passes: Pass[]) =>
	bestFirst(passes)
		.filter(({ confidence }) => confidence >= NOISE_CONFIDENCE)
		.map(({ text }) => text);

/** Several readings of one page, the best first: two, and two more where those leave doubt. */
export async function recognise(scan: Page, context: ReadingContext): Promise<string[]> {
	const first = await uprightPasses(await cropToPaper(scan));
	const texts = textsOf(first);
	if (!first[0] || texts.length === 0 || (texts.length > 1 && isSettled(texts, context)))
		return texts;
	return textsOf([...first, ...(await passesOf(first[0].page, [SOFT, PLAIN]))]);
}

export const recogniseOnce = async (page: Page): Promise<string> =>
	textsOf([await pass(page, PLAIN)])[0] ?? '';
