import { useTranslation } from 'react-i18next';

import { AdviserSettings } from '@/components/Adviser/AdviserSettings';
import { WithAdviser } from '@/components/Adviser/WithAdviser';

export default function AdviserRoute() {
	const { t } = useTranslation('datev');
	return (
		<WithAdviser title={t('adviser.title')}>
			{(adviser) => <AdviserSettings adviser={adviser} />}
		</WithAdviser>
	);
}
