import { useTranslation } from 'react-i18next';

export function useViaOptions() {
	const { t } = useTranslation('sales');
	return (['bank', 'cash'] as const).map((value) => ({ value, label: t(`payment.${value}`) }));
}
