import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';
import type { TaxReturn } from '@/utils/api/tax';

import { TicketDialog } from './TicketDialog';

interface TicketButtonProps extends Partial<Pick<ButtonProps, 'label' | 'variant'>> {
	record: TaxReturn;
}

export function TicketButton({ record, label, variant = 'outlined' }: TicketButtonProps) {
	const { t } = useTranslation('tax');
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<Button
				label={label ?? t('ticket.title')}
				variant={variant}
				needsConnection
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && <TicketDialog record={record} onClose={() => setIsOpen(false)} />}
		</>
	);
}
