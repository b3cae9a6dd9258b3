import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { errorText } from '@/utils/api/errors';

interface LoadErrorProps {
	error: unknown;
	onRetry: () => unknown;
}

export function LoadError({ error, onRetry }: LoadErrorProps) {
	const { t } = useTranslation();
	return (
		<Banner tone='danger' text={errorText(error)}>
			<Button
				variant='danger'
				icon='refresh'
				label={t('retry')}
				onPress={onRetry}
				className='self-start'
			/>
		</Banner>
	);
}
