import type { IconName } from '@/components/Icon';
import type { DocSummary } from '@/utils/api/sales';

export const STEP_ICONS = {
	edit: 'create-outline',
	send: 'paper-plane-outline',
	finalise: 'lock-closed-outline',
	accept: 'checkmark-circle-outline',
	decline: 'close-circle-outline',
	followUp: 'chatbubble-ellipses-outline',
	revise: 'create-outline',
	reopen: 'arrow-undo-outline',
	confirmation: 'paper-plane-outline',
	full: 'receipt-outline',
	part: 'pie-chart-outline',
	downPayment: 'wallet-outline',
	final: 'resize-outline',
	contract: 'repeat-outline',
	plan: 'calendar-outline',
	pay: 'cash-outline',
	remind: 'notifications-outline',
	refund: 'return-down-back-outline',
	writeOff: 'remove-circle-outline',
	correct: 'cut-outline',
	cancel: 'close-circle-outline',
	reissue: 'refresh-outline',
	preview: 'eye-outline',
	share: 'share-outline',
	duplicate: 'copy-outline',
	delete: 'trash-outline',
} as const satisfies Record<string, IconName>;

export type Step = keyof typeof STEP_ICONS;

/** `next` are what one usually does now, the likeliest first; `more` stay in the sheet. */
interface Steps {
	next: Step[];
	more: Step[];
}

const only = (...steps: (Step | false)[]) => steps.filter((step) => step !== false);

function quoteSteps({ status, isExpiringSoon }: DocSummary): Steps {
	const always: Step[] = ['preview', 'share', 'duplicate'];
	switch (status) {
		case 'draft':
			return { next: ['send', 'edit'], more: ['preview', 'accept', 'duplicate', 'delete'] };
		case 'finalised':
			return { next: ['send', 'accept'], more: ['decline', 'revise', ...always] };
		case 'sent':
		case 'expired': {
			const [second, third]: [Step, Step] = isExpiringSoon
				? ['followUp', 'revise']
				: ['revise', 'followUp'];
			return { next: ['accept', second], more: ['decline', third, 'send', ...always] };
		}
		case 'accepted':
			return {
				next: ['full', 'downPayment', 'final', 'part', 'contract'],
				more: ['confirmation', 'plan', 'reopen', ...always],
			};
		case 'converted':
			return { next: [], more: ['confirmation', 'plan', ...always] };
		case 'replaced':
			return { next: [], more: always };
		default:
			return { next: ['revise'], more: ['accept', 'reopen', ...always] };
	}
}

function billingSteps({ type, status, sentAt, openTotal }: DocSummary): Steps {
	const isInvoice = type === 'invoice';
	if (status === 'draft') {
		return {
			next: ['finalise', 'edit'],
			more: only('preview', isInvoice && 'duplicate', 'delete'),
		};
	}
	const open = Number(openTotal);
	const stands = isInvoice && status !== 'cancelled' && status !== 'closed';
	const isToSend = !sentAt && (status === 'finalised' || status === 'overdue');
	return {
		next: only(
			isToSend && 'send',
			open > 0 && 'pay',
			status === 'overdue' && 'remind',
			open < 0 && 'refund',
		),
		more: only(
			'preview',
			'share',
			!isToSend && 'send',
			stands && open <= 0 && 'pay',
			open > 0 && 'writeOff',
			stands && 'correct',
			stands && 'cancel',
			stands && 'reissue',
			isInvoice && 'duplicate',
		),
	};
}

export const stepsFor = (doc: DocSummary): Steps =>
	doc.type === 'quote' ? quoteSteps(doc) : billingSteps(doc);
