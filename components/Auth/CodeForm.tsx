import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useServerInfo } from '@/hooks/useServerInfo';

import { CodeEntry } from './CodeEntry';
import { CodeFlow } from './CodeFlow';

interface CodeFormProps {
	inviteToken?: string;
}

export function CodeForm({ inviteToken }: CodeFormProps) {
	const { t } = useTranslation('account');
	if (useServerInfo()?.hasMail === false) return <Banner text={t('code.needsMail')} />;
	return <CodeFlow>{(email) => <CodeEntry email={email} inviteToken={inviteToken} />}</CodeFlow>;
}
