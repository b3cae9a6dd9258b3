import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { findingMessage } from '@/locales/describeFinding';
import type { TaxReturn } from '@/utils/api/tax';

interface OwnChecksProps {
	checks: NonNullable<TaxReturn['checks']>;
}

export function OwnChecks({ checks: { errors, hints } }: OwnChecksProps) {
	const { t, i18n } = useTranslation('tax');
	const findings = [...errors, ...hints];
	const outcome = errors.length > 0 ? 'danger' : hints.length > 0 ? 'warning' : 'success';
	return (
		<Banner tone={outcome} title={t('checks.title')} text={t(`checks.${outcome}`)}>
			{findings.map((finding, index) => (
				<Text key={index} variant={index < errors.length ? 'strong' : 'body'}>
					{findingMessage(i18n, finding)}
				</Text>
			))}
			{findings.some(({ field }) => field) && (
				<Button variant='outlined' label={t('checks.openBusiness')} href='/settings/business' />
			)}
		</Banner>
	);
}
