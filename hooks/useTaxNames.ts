import { useTranslation } from 'react-i18next';

import type { Kz } from '@/domain/tax/figures';
import { lengthOf, ordinalOf, type Period } from '@/domain/tax/periods';
import { useFormat } from '@/hooks/useFormat';
import type { Texts } from '@/locales/types';

/** What periods and the forms' fields are called. */
export function useTaxNames() {
	const { t } = useTranslation('tax');
	const format = useFormat();
	return {
		periodName(period: Period) {
			const length = lengthOf(period);
			if (length === 'month') return format.month(period);
			const year = period.slice(0, 4);
			return length === 'year' ? year : t('quarter', { quarter: ordinalOf(period), year });
		},
		figureName: (kz: Kz) => t(`kz.${kz as keyof Texts['tax']['kz']}`, { defaultValue: kz }),
	};
}
