import { ListRow } from '@/components/ListRow';
import type { Kz } from '@/domain/tax/figures';
import type { Period } from '@/domain/tax/periods';
import { useFormat } from '@/hooks/useFormat';
import { useTaxNames } from '@/hooks/useTaxNames';

/** The special prepayment is a setting, and the others are totals. */
const WITHOUT_DOCUMENTS = ['kz39', 'kz83', 'kz159', 'kz199', 'kz219'];

interface FigureRowProps {
	period: Period;
	kz: Kz;
	amount?: string;
	caption: string;
}

/** One field of a form, leading to its documents. */
export function FigureRow({ period, kz, amount = '0', caption }: FigureRowProps) {
	const format = useFormat();
	const { figureName } = useTaxNames();
	return (
		<ListRow
			title={figureName(kz)}
			subtitle={caption}
			value={format.money(amount)}
			href={WITHOUT_DOCUMENTS.includes(kz) ? undefined : `/taxes/entries/${period}/${kz}`}
		/>
	);
}
