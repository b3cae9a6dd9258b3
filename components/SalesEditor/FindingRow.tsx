import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CustomerDialog } from '@/components/Customers/CustomerDialog';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSession } from '@/context/SessionContext';
import type { Finding } from '@/domain/findings';
import { findingMessage } from '@/locales/describeFinding';
import { isInEditor, isWithin, rowOf } from '@/utils/salesEditor/fieldPlaces';
import { useStore } from '@/utils/store';

import { useEditor } from './EditorContext';
import { useLineName } from './Lines/useLineName';

interface FindingRowProps {
	finding: Finding;
	tone: 'danger' | 'warning';
}

/** Says what is wrong and leads to where it is put right: a field, the customer, the settings. */
export function FindingRow({ finding, tone }: FindingRowProps) {
	const { i18n } = useTranslation();
	const { isOwner } = useSession();
	const { view, problems, ...editor } = useEditor();
	const customer = useStore(editor.customer);
	const [isEditing, setIsEditing] = useState(false);
	const { field } = finding;
	const row = rowOf(field);
	const lineName = useLineName(row?.key ?? '');
	const message = findingMessage(i18n, { ...finding, field: row?.part ?? field });
	const openSettings = () => {
		problems.drop((other) => isWithin(other.field, 'business'));
		router.push('/settings/business');
	};
	const handlePress = [
		isInEditor(field) && (() => view.goTo(field, true)),
		isWithin(field, 'customer') && (() => setIsEditing(true)),
		isWithin(field, 'business') && isOwner && openSettings,
	].find((handler) => !!handler);
	const Box = handlePress ? Touchable : View;
	return (
		<>
			<Box
				{...(handlePress && { onPress: handlePress })}
				className='min-h-12 flex-row items-center gap-2'>
				<Text tone={tone} className='flex-1 py-1'>
					{row ? `${lineName}, ${message}` : message}
				</Text>
				{handlePress && <Icon name='chevron-forward' size={16} tone={tone} />}
			</Box>
			{isEditing && customer && (
				<CustomerDialog
					customer={customer}
					onSaved={editor.takeCustomer}
					onClose={() => setIsEditing(false)}
				/>
			)}
		</>
	);
}
