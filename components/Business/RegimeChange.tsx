import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/Fields';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import type { Business } from '@/utils/api/account';

import type { BusinessCardProps } from './types';

interface RegimeChangeProps extends BusinessCardProps {
	business: Business;
}

/** Asks from when a changed way of being taxed applies, and lists the changes so far. */
export function RegimeChange({ control, business }: RegimeChangeProps) {
	const { t } = useTranslation(['account', 'checks']);
	const format = useFormat();
	const [smallBusiness, vatMethod] = useWatch({ control, name: ['smallBusiness', 'vatMethod'] });
	const isChanged = smallBusiness !== business.smallBusiness || vatMethod !== business.vatMethod;
	return (
		<>
			{isChanged && (
				<DateField control={control} name='regimeFrom' hint={t('business.regimeHint')} />
			)}
			{business.regimes.slice(1).map((regime) => (
				<Row
					key={regime.from}
					label={t('business.since', { day: format.day(regime.from) })}
					value={t(
						regime.smallBusiness
							? 'checks:fields.smallBusiness'
							: `business.vatMethods.${regime.vatMethod}`,
					)}
				/>
			))}
		</>
	);
}
