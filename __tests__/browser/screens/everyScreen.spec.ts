import { existsSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';

import { expect, test } from '@/__tests__/browser/support';
import { CUSTOMER, line } from '@/__tests__/support/samples';
import { LANGUAGES } from '@/domain/languages';

// prettier-ignore
const SCREENS = [
	'/', '/sales', '/sales/new?type=invoice', '/receivables', '/contracts', '/customers', '/catalogue',
	'/import', '/capture', '/documents', '/expenses', '/bank', '/bank-accounts', '/taxes', '/taxes/vat',
	'/taxes/profit', '/taxes/export', '/taxes/adviser', '/taxes/payroll', '/taxes/records', '/schedule',
	'/schedule/new', '/time', '/employees', '/settings', '/settings/business',
];

const LONG_NAME = 'Wohnungsbaugenossenschaft Friedrichshain-Kreuzberg Liegenschaftsverwaltung eG';

/** Fills the lists with long names and large amounts, and gives the address of every screen. */
async function screensOf(owner) {
	const { id: customerId } = await owner.post('/customers', { ...CUSTOMER, name: LONG_NAME });
	await owner.post('/items', { name: LONG_NAME, unit: 'm²', netPrice: '123456.78', vatRate: 19 });
	const lines = [line('12.5', '98765.43', { text: LONG_NAME })];
	const invoice = await owner.post('/docs', { type: 'invoice', customerId, lines });
	await owner.post(`/docs/${invoice.id}/finalise`);
	const quote = await owner.post('/docs', { type: 'quote', customerId, lines });
	return [...SCREENS, `/customers/${customerId}`, `/sales/${invoice.id}`, `/sales/${quote.id}`];
}

async function open(page, path) {
	await page.goto(path, { waitUntil: 'networkidle' });
	await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
	await expect(page.getByRole('heading', { level: 1 })).not.toHaveText('Freelancer Office');
}

const nameOf = (path) => path.replace(/[\da-f-]{36}/, (id) => id.slice(0, 2)).replace(/\W+/g, '-');

/** Text that sticks out of the window or is cut off, unless it is meant to end in "…" or scroll. */
function clippedTexts() {
	const scrollsSideways = (box) =>
		box && (getComputedStyle(box).overflowX === 'auto' || scrollsSideways(box.parentElement));
	const isClipped = (text) => {
		const { left, right, width } = text.getBoundingClientRect();
		if (width === 0 || scrollsSideways(text) || text.closest('[aria-hidden=true]')) return false;
		const isCut = text.scrollWidth > text.clientWidth + 1 && text.clientWidth > 0;
		return (
			left < -1 ||
			right > innerWidth + 1 ||
			(isCut && (text.closest('nav') || getComputedStyle(text).textOverflow !== 'ellipsis'))
		);
	};
	return [...document.querySelectorAll('.font-sans[dir]')]
		.filter(isClipped)
		.map((text) => text.textContent);
}

test.describe.configure({ timeout: 600_000 });

test('axe finds nothing serious, on a light phone or in a dark wide window', async ({
	page,
	owner,
}) => {
	const findings = [];
	for (const path of await screensOf(owner)) {
		await open(page, path);
		for (const [colorScheme, width] of [
			['light', 360],
			['dark', 1440],
		]) {
			await page.emulateMedia({ colorScheme });
			await page.setViewportSize({ width, height: 800 });
			await page.waitForLoadState('networkidle');
			const { violations } = await new AxeBuilder({ page })
				.options({ iframes: false })
				.setLegacyMode()
				.analyze();
			const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
			findings.push(
				...serious.map(
					({ id, nodes }) => `${path} ${colorScheme}: ${id} ${nodes[0].html.slice(0, 200)}`,
				),
			);
		}
	}
	expect(findings).toEqual([]);
});

// German has the longest words, Turkish the longest labels, and Arabic runs from right to left.
const CHECKED = process.env.LANGUAGES?.split(',') ?? ['de', 'tr', 'ar'];

for (const language of LANGUAGES.filter(
	(code) => CHECKED.includes(code) && existsSync(`locales/${code}`),
)) {
	test(`nothing is clipped at 360 px in ${language}`, async ({ page, owner }) => {
		await page.evaluate(
			(value) => localStorage.setItem('preferences', value),
			JSON.stringify({ language }),
		);
		const clipped = [];
		for (const path of await screensOf(owner)) {
			await open(page, path);
			clipped.push(...(await page.evaluate(clippedTexts)).map((text) => `${path}: ${text}`));
			if (process.env.SHOTS)
				await page.screenshot({ path: `${process.env.SHOTS}/${language}${nameOf(path)}.png` });
		}
		await expect(page.locator('html')).toHaveAttribute('dir', language === 'ar' ? 'rtl' : 'ltr');
		expect(clipped).toEqual([]);
	});
}
