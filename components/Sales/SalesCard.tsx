import { type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import type { DocSummary } from '@/utils/api/sales';

import { CardDetails } from './CardDetails';
import { OpenForCard } from './CardDialogs';
import { StatusBadge } from './StatusBadge';
import { useDocTitle } from './useDocTitle';

interface SalesCardProps {
	doc: DocSummary;
	/** Shows what is still open in place of the total. */
	showsOpen?: boolean;
	children?: ReactNode;
}

/** Stands inside `CardDialogs`, keyed by its document: a list that recycles rows would hand its state on. */
export function SalesCard({ doc, showsOpen, children }: SalesCardProps) {
	const { t } = useTranslation(['sales', 'common']);
	const format = useFormat();
	const title = useDocTitle()(doc);
	const [isUnfolded, setIsUnfolded] = useState(false);
	const open = use(OpenForCard);
	const total = Number(doc.grossTotal) * (doc.type === 'credit' ? -1 : 1);

	function dateLine() {
		if (doc.dueDate && Number(doc.openTotal) > 0)
			return t('list.due', { date: format.day(doc.dueDate) });
		const isWaiting = doc.validUntil && ['finalised', 'sent', 'expired'].includes(doc.status);
		return isWaiting && doc.validUntil
			? t('list.validUntil', { date: format.day(doc.validUntil) })
			: format.day(doc.date);
	}

	return (
		<Card isCompact isAlert={doc.status === 'overdue'}>
			<View className='flex-row'>
				<Touchable href={`/sales/${doc.id}`} className='flex-1 gap-1'>
					<View className='flex-row flex-wrap items-baseline justify-between gap-x-3'>
						<Text variant='strong' numberOfLines={2} className='max-w-full'>
							{doc.customerName || t('list.noCustomer')}
						</Text>
						<Text variant='amount'>{format.money(showsOpen ? doc.openTotal : String(total))}</Text>
					</View>
					<Text numberOfLines={2}>{[title, doc.title].filter(Boolean).join(' · ')}</Text>
					<View className='flex-row flex-wrap items-center gap-x-2 gap-y-1'>
						<StatusBadge doc={doc} />
						<Text variant='caption' tone='muted'>
							{dateLine()}
						</Text>
					</View>
				</Touchable>
				<View className='-my-3 -me-3 justify-between'>
					<IconButton
						icon='ellipsis-vertical'
						label={t('common:more')}
						onPress={() => open({ doc, what: 'sheet' })}
					/>
					<IconButton
						icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
						label={t('common:details')}
						onPress={() => setIsUnfolded(!isUnfolded)}
					/>
				</View>
			</View>
			{isUnfolded && <CardDetails doc={doc} />}
			{children}
		</Card>
	);
}
