import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useUnconfirmedRestore } from '@/hooks/useUnconfirmedRestore';

import { RestoreDialog } from './RestoreDialog';

export function RestoreBanner() {
	const { t } = useTranslation('settings');
	const [isOpen, setIsOpen] = useState(false);
	const known = useUnconfirmedRestore();
	if (!known) return null;
	return (
		<>
			<Banner tone='warning' title={t('restore.title')} text={t('restore.banner')}>
				<Button variant='outlined' label={t('restore.check')} onPress={() => setIsOpen(true)} />
			</Banner>
			{isOpen && <RestoreDialog known={known} onClose={() => setIsOpen(false)} />}
		</>
	);
}
