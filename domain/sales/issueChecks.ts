import { addMonths, type Day, monthOf, startOfMonth } from '@/domain/days';
import { type Finding, findingIf } from '@/domain/findings';
import { AMOUNT_LIMIT } from '@/domain/money';

import { type Content, isItem } from './content';
import { type Figures, isCounted } from './figures';
import type { Letter } from './letter';
import { taxDayOf } from './proposals';

/** What not even a draft may hold. */
export function checkDraft({ lines }: Content, figures: Figures): Finding[] {
	const isTooLarge = (cents: number) => Math.abs(cents) >= AMOUNT_LIMIT;
	const firstIndex = new Map(lines.map(({ id }, index) => [id, index] as const).reverse());
	const ofLines = lines.flatMap(({ id }, index) => [
		...findingIf(firstIndex.get(id) !== index, `lines.${index}.id`, 'idTaken'),
		...findingIf(
			isTooLarge(figures.lines[index]?.amount ?? 0),
			`lines.${index}.unitPrice`,
			'amountLimit',
		),
	]);
	return ofLines.length > 0
		? ofLines
		: findingIf(isTooLarge(figures.total.gross), 'lines', 'amountLimit');
}

function checkLines({ content: { lines, taxMode } }: Letter): Finding[] {
	const bases = new Set(
		lines.filter((line) => isItem(line) && !line.alternativeTo).map(({ id }) => id),
	);
	const ofLines = lines.flatMap((line, index) => {
		const at = (field: string) => `lines.${index}.${field}`;
		const text = findingIf(!line.text, at('text'), 'required');
		if (!isItem(line)) return text;
		const lacksReason = taxMode === 'standard' && line.vatRate === 0 && !line.zeroReason;
		const isOrphan = line.alternativeTo && !bases.has(line.alternativeTo);
		return [
			...text,
			...findingIf(lacksReason, at('zeroReason'), 'required'),
			...findingIf(isOrphan, at('alternativeTo'), 'notFound'),
		];
	});
	return [...findingIf(!lines.some(isCounted), 'lines', 'noLines'), ...ofLines];
}

function checkFigures({ content, figures }: Letter): Finding[] {
	if (figures.total.gross >= 0) return [];
	const isDiscount = content.documentDiscount && figures.subtotal >= 0;
	return [{ field: isDiscount ? 'documentDiscount' : 'lines', code: 'negativeTotal' }];
}

const checkPeriod = ({ content: { serviceDate, serviceEnd } }: Letter): Finding[] => [
	...findingIf(serviceEnd && !serviceDate, 'serviceDate', 'required'),
	...findingIf(serviceEnd && serviceDate && serviceEnd < serviceDate, 'serviceEnd', 'beforeStart'),
];

/** What every document needs before it is frozen. */
export const checkLetter = (letter: Letter): Finding[] =>
	[checkLines, checkFigures, checkPeriod].flatMap((check) => check(letter));

/** VAT printed by mistake is owed (§ 14c UStG), and VAT left out by mistake is owed as well. */
export function checkTaxMode(
	{ content, seller, buyer }: Letter,
	isSmallBusiness: boolean,
): Finding[] {
	const { taxMode } = content;
	const isEu = taxMode === 'euService' || taxMode === 'euGoods';
	const needsBusiness = isEu || taxMode === 'reverseCharge';
	const isTaxed = taxMode === 'standard' || taxMode === 'reverseCharge';
	return [
		...findingIf(isSmallBusiness && isTaxed, 'taxMode', 'isSmallBusiness'),
		...findingIf(!isSmallBusiness && taxMode === 'smallBusiness', 'taxMode', 'notSmallBusiness'),
		...findingIf(needsBusiness && buyer.kind === 'b2c', 'taxMode', 'notForConsumers'),
		...findingIf(isEu && !seller.vatId, 'business.vatId', 'required'),
		...findingIf(
			isEu && (!buyer.vatId || buyer.vatId.startsWith('DE')),
			'customer.vatId',
			'foreignVatId',
		),
	];
}

const REGISTERED_FORMS = /\b(GmbH|UG|AG|KG|OHG|e\.\s?K|eG)\b/i;

/** What is allowed but worth a look before a draft is issued. */
export function hintsFor({ kind, content, seller, buyer }: Letter, today: Day): Finding[] {
	const taxDay = taxDayOf(content, today);
	const until = buyer.reverseChargeUntil;
	const isExpired = content.taxMode === 'reverseCharge' && until && until < taxDay;
	// § 14a (1) and (3) UStG: by the 15th of the month after the supply.
	const deadline = `${monthOf(addMonths(startOfMonth(taxDay), 1))}-15`;
	const hasDeadline = kind !== 'quote' && ['euService', 'euGoods'].includes(content.taxMode);
	const lacksRegister = REGISTERED_FORMS.test(seller.legalForm) && !seller.registerNumber;
	return [
		...findingIf(isExpired, 'taxMode', 'certificateExpired', { date: until ?? '' }),
		...findingIf(hasDeadline, 'issueDate', 'invoiceBy', { date: deadline }),
		...findingIf(lacksRegister, 'business.registerNumber', 'registerMissing'),
	];
}
