import type { ComponentType } from 'react';

import { ContractDialog } from '@/components/Contracts/ContractDialog';
import { Dialog } from '@/components/Dialog';
import { QueryView } from '@/components/QueryView';
import { useJob, useSalesDoc } from '@/hooks/useSalesDoc';
import type { DocSummary, Job, SalesDoc } from '@/utils/api/sales';

import { AcceptDialog } from './AcceptDialog';
import { ConvertDialog } from './ConvertDialog';
import { CorrectionDialog } from './CorrectionDialog';
import { PaymentDialog } from './PaymentDialog';
import { PreviewDialog } from './PreviewDialog';
import { RefundDialog } from './RefundDialog';
import { ReminderDialog } from './ReminderDialog';
import { SendDialog } from './SendDialog';
import { useDocTitle } from './useDocTitle';
import { WriteOffDialog } from './WriteOffDialog';

export interface DocDialogProps {
	doc: SalesDoc;
	job: Job;
	onClose: () => void;
}

const DIALOGS = {
	send: SendDialog,
	followUp: (props) => <SendDialog {...props} purpose='followUp' />,
	confirmation: (props) => <SendDialog {...props} purpose='confirmation' />,
	remind: ReminderDialog,
	accept: AcceptDialog,
	fullWithVat: (props) => <ConvertDialog {...props} kind='full' />,
	part: (props) => <ConvertDialog {...props} kind='part' />,
	downPayment: (props) => <ConvertDialog {...props} kind='downPayment' />,
	final: (props) => <ConvertDialog {...props} kind='final' />,
	contract: ContractDialog,
	pay: PaymentDialog,
	refund: RefundDialog,
	writeOff: WriteOffDialog,
	correct: CorrectionDialog,
	preview: PreviewDialog,
} satisfies Record<string, ComponentType<DocDialogProps>>;

export type DialogStep = keyof typeof DIALOGS;

export const isDialogStep = (step: string): step is DialogStep => step in DIALOGS;

interface StepDialogProps {
	step: DialogStep;
	doc: DocSummary;
	onClose: () => void;
}

/** Waits for the document as it now stands, so that no dialog proposes an outdated amount. */
export function StepDialog({ step, doc, onClose }: StepDialogProps) {
	const title = useDocTitle()(doc);
	const full = useSalesDoc(doc.id);
	const job = useJob(doc.id);
	const Shown = DIALOGS[step];
	const isFresh = [full, job].every((query) => query.isFetchedAfterMount || !query.isFetching);
	if (isFresh && full.data && job.data)
		return <Shown doc={full.data} job={job.data} onClose={onClose} />;
	const { error, refetch } = full.error ? full : job;
	return (
		<Dialog title={title} onClose={onClose}>
			<QueryView query={{ data: undefined, error, refetch }}>{() => null}</QueryView>
		</Dialog>
	);
}
