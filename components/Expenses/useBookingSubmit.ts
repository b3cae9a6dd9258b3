import { useTranslation } from 'react-i18next';

import { type bookingForm, toBookingInput } from '@/domain/expenses/bookingForm';
import { totalOf } from '@/domain/expenses/costRows';
import type { BookingInput } from '@/domain/expenses/schemas';
import { toDecimal } from '@/domain/money';
import { useFormat } from '@/hooks/useFormat';
import type { ZodForm } from '@/hooks/useZodForm';
import { unwrap } from '@/utils/api/client';
import { expensesApi } from '@/utils/api/documents';
import { confirm } from '@/utils/confirm';
import { notify } from '@/utils/notices';

/** The handler of the "Book" button. It asks first if the same purchase seems to be booked. */
export function useBookingSubmit(
	form: ZodForm<typeof bookingForm>,
	documentId: string,
	save: (input: BookingInput) => Promise<unknown>,
) {
	const { t } = useTranslation('expenses');
	const format = useFormat();

	async function isWanted({ supplier, docDate, number, amounts }: BookingInput) {
		const gross = toDecimal(totalOf(amounts));
		const query = { documentId, supplier, docDate, gross, number: number ?? undefined };
		const { duplicateOf: twin } = await unwrap(expensesApi.duplicate.$get({ query }));
		if (!twin) return true;
		const facts = [
			twin.supplier,
			format.day(twin.docDate ?? docDate),
			format.money(twin.gross ?? gross),
		];
		return confirm({
			title: t('duplicate'),
			message: facts.join(' · '),
			confirmLabel: t('bookAnyway'),
		});
	}

	return form.submit(async (values) => {
		const input = toBookingInput(values);
		if (!(await isWanted(input))) return;
		await save(input);
		notify(t('booked'));
	});
}
