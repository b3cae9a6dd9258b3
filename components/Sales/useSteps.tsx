import { router, usePathname } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ActionSheet';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { unwrap } from '@/utils/api/client';
import { ApiError } from '@/utils/api/errors';
import { docsApi, type DocSummary } from '@/utils/api/sales';
import { confirm } from '@/utils/confirm';

import { convert } from './convert';
import { shareStored } from './shareStored';
import { isDialogStep, type DialogStep, StepDialog } from './StepDialog';
import { type Step, STEP_ICONS, stepsFor } from './steps';
import { useDocTitle } from './useDocTitle';

const ASKED = ['finalise', 'decline', 'reopen', 'reissue', 'delete'] as const;

/** What can be done with a document now, and the dialog of the step that is under way. */
export function useSteps(doc: DocSummary) {
	const { t } = useTranslation('sales');
	const { isOwner } = useSession();
	const title = useDocTitle()(doc);
	const isOnItsPage = usePathname() === `/sales/${doc.id}`;
	const [dialogStep, setDialogStep] = useState<DialogStep | null>(null);
	const api = docsApi[':id'];
	const request = { param: { id: doc.id }, json: { version: doc.version } };
	const edit = ({ id }: { id: string }) => router.push(`/sales/${id}/edit`);

	const deeds: Record<Exclude<Step, DialogStep>, () => unknown> = {
		edit: () => edit(doc),
		plan: () => router.push(`/schedule/new?quoteId=${doc.id}`),
		share: () => doc.fileKey && shareStored(doc.fileKey),
		finalise: () => api.finalise.$post(request),
		decline: () => api.decline.$post(request),
		reopen: () => api.reopen.$post(request),
		revise: async () => edit(await unwrap(api.revise.$post(request))),
		reissue: async () => edit(await unwrap(api.reissue.$post(request))),
		duplicate: async () => edit(await unwrap(api.duplicate.$post(request))),
		cancel: async () => router.push(`/sales/${(await unwrap(api.credit.$post(request))).id}`),
		full: () =>
			convert(doc, { kind: 'full' }).catch((error: unknown) => {
				if (!(error instanceof ApiError && error.code === 'chooseVat')) throw error;
				setDialogStep('fullWithVat');
			}),
		delete: async () => {
			await api.$delete(request);
			if (isOnItsPage)
				router.dismissTo(`/sales?type=${doc.type === 'quote' ? 'quote' : 'billing'}`);
		},
	};
	const { run, isBusy } = useAction(async (step: keyof typeof deeds) => deeds[step]());

	async function take(step: Step) {
		if (isDialogStep(step)) return setDialogStep(step);
		const asked = ASKED.find((one) => one === step);
		const question = asked && {
			title,
			message: t(`ask.${asked}`),
			confirmLabel: t(`steps.${step}`),
			isDanger: step === 'delete',
		};
		if (!question || (await confirm(question))) run(step);
	}

	const toAction = (step: Step): SheetAction => ({
		label: t(`steps.${step}`),
		icon: STEP_ICONS[step],
		isDanger: step === 'delete',
		needsConnection: step !== 'edit',
		onPress: () => take(step),
	});
	const { next, more } = stepsFor(doc);
	return {
		next: next.map(toAction),
		more: more.filter((step) => isOwner || step !== 'plan').map(toAction),
		isBusy,
		dialog: dialogStep && (
			<StepDialog step={dialogStep} doc={doc} onClose={() => setDialogStep(null)} />
		),
	};
}
