import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useTaxActions } from '@/hooks/useTaxActions';
import type { TaxPeriod, TaxReturn } from '@/utils/api/tax';

import { FilingSteps } from './FilingSteps';
import { OwnChecks } from './OwnChecks';
import { ServiceMessages } from './ServiceMessages';
import { TicketButton } from './TicketButton';

interface OpenReturnProps {
	view: TaxPeriod;
	/** Missing until the period is checked for the first time. */
	record?: TaxReturn;
}

export function OpenReturn({ view, record }: OpenReturnProps) {
	const { t } = useTranslation(['tax', 'common']);
	const { validate, discard } = useTaxActions(view);
	const isValidated = record?.status === 'validated';
	const isReady = isValidated && !record.isChanged;
	const isOutdated = isValidated && record.isChanged;
	return (
		<>
			{!record?.checks && <Text>{t('filing.intro')}</Text>}
			{isOutdated && <Banner tone='warning' text={t('errors.taxChanged')} />}
			{!isOutdated && record?.checks && <OwnChecks checks={record.checks} />}
			{!isOutdated && record?.service && <ServiceMessages service={record.service} />}
			{isReady && <FilingSteps view={view} record={record} />}
			<Button
				label={t(record?.checks ? 'filing.checkAgain' : 'filing.check')}
				variant={isReady ? 'plain' : 'filled'}
				needsConnection
				isBusy={validate.isBusy}
				onPress={() => validate.run()}
			/>
			{isOutdated && (
				<TicketButton record={record} label={t('filing.alreadySent')} variant='plain' />
			)}
			{record?.correctsId && (
				<Button
					label={t('common:discard')}
					variant='plain'
					needsConnection
					isBusy={discard.isBusy}
					onPress={() => discard.run(record)}
				/>
			)}
		</>
	);
}
