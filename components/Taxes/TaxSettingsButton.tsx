import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useTaxSettings } from '@/hooks/useTax';

import { TaxSettingsDialog } from './TaxSettingsDialog';

interface TaxSettingsButtonProps {
	year: number;
}

export function TaxSettingsButton({ year }: TaxSettingsButtonProps) {
	const { t } = useTranslation('tax');
	const { data: settings } = useTaxSettings();
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<IconButton
				icon='options-outline'
				label={t('settings.title')}
				isDisabled={!settings}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && settings && (
				<TaxSettingsDialog settings={settings} year={year} onClose={() => setIsOpen(false)} />
			)}
		</>
	);
}
