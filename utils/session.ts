import { authApi } from '@/utils/api/account';
import { confirm } from '@/utils/confirm';
import { i18n } from '@/utils/i18n';
import { outboxEntries } from '@/utils/outbox';
import { setToken } from '@/utils/sessionToken';

const LOGOUT_WAIT_MS = 5000;

export const signIn = ({ token }: { token: string }) => setToken(token);

const confirmLeavingEntries = () =>
	confirm({
		title: i18n.t('offline:waiting.title'),
		message: i18n.t('offline:signOutWarning'),
		confirmLabel: i18n.t('account:signOut'),
	});

/** Works offline too; the server's record of the sign-in then expires by itself. */
export async function signOut() {
	if (outboxEntries.get().length > 0 && !(await confirmLeavingEntries())) return;
	const init = { signal: AbortSignal.timeout(LOGOUT_WAIT_MS) };
	await authApi.logout.$post({}, { init }).catch(() => null);
	await setToken(null);
}
