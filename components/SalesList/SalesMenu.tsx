import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { MoreButton } from '@/components/MoreButton';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { downloadFile } from '@/utils/api/files';

import { IncomeChart } from './IncomeChart';

export function SalesMenu() {
	const { t } = useTranslation(['sales', 'common']);
	const [isChartOpen, setIsChartOpen] = useState(false);
	const { isOwner } = useSession();
	const exportList = useAction(() => downloadFile('/csv/docs'));
	return (
		<>
			<MoreButton
				title={t('common:modules.sales')}
				actions={[
					{
						label: t('income.title'),
						icon: 'bar-chart-outline',
						onPress: () => setIsChartOpen(true),
					},
					{
						label: t('common:modules.receivables'),
						icon: 'hourglass-outline',
						href: '/receivables',
					},
					{ label: t('common:modules.contracts'), icon: 'repeat-outline', href: '/contracts' },
					{ label: t('list.texts'), icon: 'text-outline', href: '/settings/texts' },
					isOwner && {
						label: t('list.export'),
						icon: 'download-outline',
						needsConnection: true,
						onPress: exportList.run,
					},
				]}
			/>
			{isChartOpen && (
				<Dialog title={t('income.title')} onClose={() => setIsChartOpen(false)}>
					<IncomeChart />
				</Dialog>
			)}
		</>
	);
}
