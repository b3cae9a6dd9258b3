import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import type { TaxReturn } from '@/utils/api/tax';

const TONES = {
	passed: 'success',
	accepted: 'success',
	unavailable: 'warning',
	notSent: 'danger',
	rejected: 'danger',
	unknown: 'danger',
} as const;

interface ServiceMessagesProps {
	service: NonNullable<TaxReturn['service']>;
}

/** What the filing service said, under its name and in its own words. */
export function ServiceMessages({ service: { name, outcome, messages } }: ServiceMessagesProps) {
	const { t } = useTranslation('tax');
	return (
		<Banner tone={TONES[outcome]} title={t(`service.${name}`)} text={t(`outcomes.${outcome}`)}>
			{messages.map(({ field, text }, index) => (
				<Text key={index} selectable>
					{field ? `${field}: ${text}` : text}
				</Text>
			))}
		</Banner>
	);
}
