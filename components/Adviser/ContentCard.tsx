import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Disclosure } from '@/components/Disclosure';
import { NumberField, SwitchField } from '@/components/Fields';

import type { AdviserFieldsProps } from './IdentityFields';

const SWITCHES = [
	'withPayments',
	'withDocuments',
	'documentsToInbox',
	'withTaxPeriods',
	'locked',
] as const;

const CODES = ['buildingWork', 'euService', 'foreignService'] as const;

export function ContentCard({ control }: AdviserFieldsProps) {
	const { t } = useTranslation('datev');
	return (
		<Card title={t('adviser.content')} icon='cube-outline'>
			{SWITCHES.map((name) => (
				<SwitchField key={name} control={control} name={name} hint={t(`hints.${name}`)} />
			))}
			<Disclosure title={t('fields.reverseChargeCodes')} summary={t('hints.reverseChargeCodes')}>
				{CODES.map((name) => (
					<NumberField key={name} control={control} name={`reverseChargeCodes.${name}`} isInteger />
				))}
			</Disclosure>
		</Card>
	);
}
