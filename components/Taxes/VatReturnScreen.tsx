import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Columns } from '@/components/Columns';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { yearOf } from '@/domain/days';
import type { Period } from '@/domain/tax/periods';
import { useTaxPeriod } from '@/hooks/useTax';
import { useTaxNames } from '@/hooks/useTaxNames';

import { ChangesBanner } from './ChangesBanner';
import { FilingCard } from './FilingCard';
import { TaxSettingsButton } from './TaxSettingsButton';
import { VatFigures } from './VatFigures';

interface VatReturnScreenProps {
	period: Period;
}

export function VatReturnScreen({ period }: VatReturnScreenProps) {
	const { t } = useTranslation('tax');
	const { periodName } = useTaxNames();
	const query = useTaxPeriod(period);
	return (
		<Screen
			title={query.data ? periodName(period) : t('vat.title')}
			backTo='/taxes/vat'
			actions={query.data && <TaxSettingsButton year={yearOf(period)} />}>
			<QueryView query={query}>
				{(view) => (
					<>
						{view.vat?.isOwed === false && <Banner text={t('vat.notOwed')} />}
						<ChangesBanner view={view} />
						<Columns main={<VatFigures view={view} />} side={<FilingCard view={view} />} />
					</>
				)}
			</QueryView>
		</Screen>
	);
}
