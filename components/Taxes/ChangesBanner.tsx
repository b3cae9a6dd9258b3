import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useFormat } from '@/hooks/useFormat';
import { useTaxActions } from '@/hooks/useTaxActions';
import type { TaxPeriod } from '@/utils/api/tax';

import { FigureRow } from './FigureRow';

interface ChangesBannerProps {
	view: TaxPeriod;
}

/** Flags a filed period whose journal has changed, until its correction is started. */
export function ChangesBanner({ view }: ChangesBannerProps) {
	const { t } = useTranslation('tax');
	const format = useFormat();
	const { correct } = useTaxActions(view);
	const [latest] = view.returns;
	if (latest?.status !== 'submitted' || view.changes.length === 0) return null;
	return (
		<Banner tone='warning' title={t('states.changed')} text={t('changes.text')}>
			<View>
				{view.changes.map(({ figure, filed, now }) => (
					<FigureRow
						key={figure}
						period={view.period}
						kz={figure}
						amount={now}
						caption={t('changes.filed', { amount: format.money(filed) })}
					/>
				))}
			</View>
			<Button
				label={t('changes.correct')}
				className='self-start'
				needsConnection
				isBusy={correct.isBusy}
				onPress={() => correct.run(latest)}
			/>
		</Banner>
	);
}
