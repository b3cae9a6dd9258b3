import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeField } from '@/components/Auth/CodeField';
import { RESET_COMMAND } from '@/components/Auth/resetCommand';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/Fields';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useServerInfo } from '@/hooks/useServerInfo';
import { authApi } from '@/utils/api/account';
import { unwrap } from '@/utils/api/client';

interface ProofFieldProps<Values extends FieldValues, Output> {
	control: Control<Values, unknown, Output>;
	password: FieldPath<Values>;
	code: FieldPath<Values>;
}

/** Asks for the current password, or for a one-time code in its place. */
export function ProofField<Values extends FieldValues, Output>({
	control,
	password,
	code,
}: ProofFieldProps<Values, Output>) {
	const { t } = useTranslation(['settings', 'account']);
	const { email = '', hasPassword } = useSession().user ?? {};
	const hasMail = useServerInfo()?.hasMail;
	const send = useAction(() => unwrap(authApi.code.request.$post({ json: { email } })));
	if (!hasPassword && hasMail === false) {
		return <Banner text={t('password.needsOperator', { command: RESET_COMMAND })} />;
	}
	const label = t(send.result ? 'account:code.again' : 'account:code.send');
	return (
		<>
			{send.result && <CodeField control={control} name={code} sentTo={email} />}
			{!send.result && hasPassword && (
				<TextField
					control={control}
					name={password}
					kind='password'
					autoComplete='current-password'
				/>
			)}
			{hasMail && (
				<Button
					variant={hasPassword ? 'plain' : 'outlined'}
					icon='mail-outline'
					label={hasPassword && !send.result ? t('password.forgot') : label}
					isBusy={send.isBusy}
					onPress={send.run}
				/>
			)}
		</>
	);
}
