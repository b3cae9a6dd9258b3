import { View } from 'react-native';

import { ActionSheet } from '@/components/ActionSheet';
import type { DocSummary } from '@/utils/api/sales';

import { BalanceRows } from './BalanceRows';
import { StatusBadge } from './StatusBadge';
import { useDocTitle } from './useDocTitle';
import { useSteps } from './useSteps';

interface DocSheetProps {
	doc: DocSummary;
	isOpen: boolean;
	onClose: () => void;
}

/** Stays mounted once it has been opened, since a step's dialog outlives the sheet. */
export function DocSheet({ doc, isOpen, onClose }: DocSheetProps) {
	const title = useDocTitle()(doc);
	const { next, more, dialog } = useSteps(doc);
	if (!isOpen) return dialog;
	return (
		<ActionSheet
			title={title}
			subtitle={doc.customerName}
			actions={[...next, ...more]}
			onClose={onClose}>
			<View className='gap-1'>
				<StatusBadge doc={doc} />
				<BalanceRows doc={doc} />
			</View>
		</ActionSheet>
	);
}
