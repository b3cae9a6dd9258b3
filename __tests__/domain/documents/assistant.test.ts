import { explain } from '@/domain/assistant/explain';
import { mask, unmask } from '@/domain/assistant/masking';
import { SENTENCES } from '@/domain/assistant/sentences';
import { LANGUAGES } from '@/domain/languages';

const FACTS = {
	...{ supplier: 'Ott $& Söhne e. K.', letterType: 'reminder', docDate: '2027-03-01' },
	...{ gross: 27417, payable: null, currency: 'EUR', demands: ['pay'] },
	deadlines: [
		{ date: '2027-03-15', text: 'Zahlen Sie bis 15.03.2027.', purpose: 'pay', isEstimate: false },
	],
};

const slotsOf = (sentences) => JSON.stringify(sentences).match(/"\w+":|\{\w+\}/g);

it.each(LANGUAGES)('explains sender, amount and deadline in %s', (language) => {
	expect(slotsOf(SENTENCES[language])).toEqual(slotsOf(SENTENCES.en));
	const { summary, deadlines, notes } = explain(FACTS, language);
	expect(summary).toMatch(/Ott \$& Söhne e\. K\. .*274[.,]17/);
	expect(deadlines).toMatchObject([
		{ text: expect.stringMatching(/15.*2027/), quote: FACTS.deadlines[0].text },
	]);
	expect(notes).toContain(SENTENCES[language].noAdvice);
});

describe("a model's answer", () => {
	const source = mask('Zahlen Sie 1.274,17 EUR bis zum 4. Juni 2027, Zimmer 15.', 'en');

	it('never sees dates and amounts, which are put back afterwards', () => {
		expect(source.text).toBe('Zahlen Sie [2] EUR bis zum [1], Zimmer 15.');
		expect(unmask('Pay [2] EUR by [1], room 15.', source, 'en')).toBe(
			'Pay 1.274,17 EUR by 4 June 2027, room 15.',
		);
	});

	it.each([
		'Pay 300 by [1].',
		'Pay [2] by 15 July.',
		'Pay €15 by [1].',
		'Pay [3].',
		'Pay ٣٠٠.',
		'Pay by 15.15.',
	])('is dropped where it says "%s"', (answer) => expect(unmask(answer, source, 'en')).toBeNull());
});
