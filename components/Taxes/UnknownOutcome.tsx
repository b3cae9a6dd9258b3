import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useTaxActions } from '@/hooks/useTaxActions';
import type { TaxPeriod, TaxReturn } from '@/utils/api/tax';
import { confirm } from '@/utils/confirm';

import { ServiceMessages } from './ServiceMessages';
import { TicketButton } from './TicketButton';

interface UnknownOutcomeProps {
	view: TaxPeriod;
	record: TaxReturn;
}

/** Only the owner can end this state, once they know whether the return arrived. */
export function UnknownOutcome({ view, record }: UnknownOutcomeProps) {
	const { t } = useTranslation('tax');
	const { release } = useTaxActions(view);
	const label = t('filing.notArrived');

	async function handleRelease() {
		const question = { title: label, message: t('filing.notArrivedQuestion'), confirmLabel: label };
		if (await confirm(question)) release.run(record);
	}

	return (
		<>
			{record.service && <ServiceMessages service={record.service} />}
			<TicketButton record={record} />
			<Button
				variant='outlined'
				label={label}
				needsConnection
				isBusy={release.isBusy}
				onPress={handleRelease}
			/>
		</>
	);
}
