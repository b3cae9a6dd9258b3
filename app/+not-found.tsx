import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export default function NotFoundRoute() {
	const { t } = useTranslation();
	return (
		<Screen title={t('appName')}>
			<EmptyState icon='compass-outline' title={t('notFound')}>
				<Button label={t('modules.home')} href='/' />
			</EmptyState>
		</Screen>
	);
}
