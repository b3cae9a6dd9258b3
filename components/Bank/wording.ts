import type { TFunction } from 'i18next';

import { berlinDay } from '@/domain/days';
import type { BankAccountView } from '@/server/bank/accounts';
import type { ShareView } from '@/server/bank/matching/suggestions';
import type { ImportResult } from '@/server/bank/storeStatements';
import type { Formats } from '@/locales/format';

export const groupedIban = (iban: string): string => iban.replace(/(\w{4})(?=\w)/g, '$1 ');

export const isIncoming = ({ amount }: { amount: string }): boolean => !amount.startsWith('-');

export const signedAmount = (tx: { amount: string }, { money }: Formats) => ({
	value: `${Number(tx.amount) > 0 ? '+' : ''}${money(tx.amount)}`,
	tone: isIncoming(tx) ? ('success' as const) : ('danger' as const),
});

export const documentName = ({ number, party }: { number: string; party: string }): string =>
	[number, party].filter(Boolean).join(' · ');

export const resultText = (t: TFunction<'bank'>, result: ImportResult): string =>
	[
		t('result.added', { number: result.added }),
		result.duplicates > 0 && t('result.duplicates', { number: result.duplicates }),
		result.pending > 0 && t('result.pending', { number: result.pending }),
		!result.isBalanced && t('result.unbalanced'),
	]
		.filter(Boolean)
		.join(' ');

/** What confirming this share will do. */
export function shareNote(t: TFunction<'bank'>, { day, money }: Formats, share: ShareView): string {
	if (share.paymentId) return t('note.recorded');
	const facts = { date: day(share.date), open: money(share.openTotal) };
	return share.settleRest ? t('note.skonto', facts) : t('note.open', facts);
}

export const consentText = (
	t: TFunction<'bank'>,
	{ day }: Formats,
	{ consent, consentExpires }: BankAccountView,
): string =>
	t(`consent.${consent}`, { date: consentExpires && day(berlinDay(new Date(consentExpires))) });
