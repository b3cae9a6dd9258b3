import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { MoreButton } from '@/components/MoreButton';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { unwrap } from '@/utils/api/client';
import { type Contract, contractsApi } from '@/utils/api/sales';
import { confirm } from '@/utils/confirm';

interface ContractCardProps {
	contract: Contract;
	onChange: () => void;
}

export function ContractCard({ contract, onChange }: ContractCardProps) {
	const { t } = useTranslation(['sales', 'common', 'checks']);
	const format = useFormat();
	const { id, customerName, next, endDate } = contract;
	const api = contractsApi[':id'];
	const draftNow = useAction(
		(until: string) => unwrap(api.draft.$post({ param: { id }, json: { until } })),
		{
			onSuccess: ({ items: [draft] }) => draft && router.push(`/sales/${draft.id}`),
		},
	);
	const remove = useAction(() => api.$delete({ param: { id } }));
	const handleDelete = async () => {
		const question = {
			title: customerName,
			message: t('contract.deleteHint'),
			confirmLabel: t('common:delete'),
			isDanger: true,
		};
		if (await confirm(question)) remove.run();
	};
	return (
		<Card>
			<View className='flex-row items-center'>
				<View className='flex-1'>
					<Text variant='heading'>{customerName}</Text>
					<Text tone='muted'>
						{[contract.quoteNumber, contract.title, t(`contract.${contract.interval}`)]
							.filter(Boolean)
							.join(' · ')}
					</Text>
				</View>
				<MoreButton
					title={customerName}
					actions={[
						{
							label: t('job.title'),
							icon: 'document-text-outline',
							href: `/sales/${contract.quoteId}`,
						},
						next && {
							label: t('contract.draftNow'),
							icon: 'receipt-outline',
							needsConnection: true,
							onPress: () => draftNow.run(next.billOn),
						},
						{
							label: t('contract.change'),
							icon: 'create-outline',
							needsConnection: true,
							onPress: onChange,
						},
						{
							label: t('common:delete'),
							icon: 'trash-outline',
							isDanger: true,
							needsConnection: true,
							onPress: handleDelete,
						},
					]}
				/>
			</View>
			<View className='gap-1'>
				<Row label={t('checks:fields.startDate')} value={format.day(contract.startDate)} />
				<Row label={t('checks:fields.endDate')} value={endDate && format.day(endDate)} />
				{next && (
					<Row
						label={t('contract.next', { date: format.day(next.billOn) })}
						value={format.money(next.grossTotal)}
						isTotal
					/>
				)}
			</View>
		</Card>
	);
}
