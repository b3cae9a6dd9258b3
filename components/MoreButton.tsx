import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';

type MoreButtonProps = Omit<ComponentProps<typeof ActionSheet>, 'onClose'>;

/** Three dots that open an action sheet. */
export function MoreButton(props: MoreButtonProps) {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<IconButton icon='ellipsis-vertical' label={t('more')} onPress={() => setIsOpen(true)} />
			{isOpen && <ActionSheet {...props} onClose={() => setIsOpen(false)} />}
		</>
	);
}
