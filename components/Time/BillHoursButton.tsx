import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useEditor } from '@/components/SalesEditor/EditorContext';
import { useSavedDraft } from '@/components/SalesEditor/useSavedDraft';
import { useUnbilledHours } from '@/hooks/useUnbilledHours';
import { useStore } from '@/utils/store';

import { BillHoursDialog } from './BillHoursDialog';

/** Shows in the editor of an invoice whose customer has unbilled hours. */
export function BillHoursButton() {
	const { t } = useTranslation('team');
	const { type, kind, customer } = useEditor();
	const customerId = useStore(customer)?.id;
	const takesHours = type === 'invoice' && kind !== 'downPayment';
	const { data: jobs = [] } = useUnbilledHours(takesHours ? customerId : undefined);
	const saved = useSavedDraft();
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			{jobs.length > 0 && (
				<Button
					variant='plain'
					icon='time-outline'
					label={t('billing.add')}
					onPress={() => saved.run(() => setIsOpen(true))}
					isBusy={saved.isBusy}
					needsConnection
				/>
			)}
			{isOpen && <BillHoursDialog jobs={jobs} onClose={() => setIsOpen(false)} />}
		</>
	);
}
