import { setItems } from 'expo-quick-actions';
import { useQuickActionCallback } from 'expo-quick-actions/hooks';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';

const openEditor = () => router.push('/sales/new?type=invoice');

/** A long press on the app's icon offers a new invoice to those who may write one. */
export function useLauncherShortcut() {
	const title = useTranslation('customers').t('newInvoice');
	const { isOffice } = useSession();
	useEffect(() => void setItems(isOffice ? [{ id: 'newInvoice', title }] : []), [isOffice, title]);
	useQuickActionCallback(openEditor);
}
