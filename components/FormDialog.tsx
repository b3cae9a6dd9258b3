import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog, type DialogProps } from '@/components/Dialog';
import { SubmitContext } from '@/components/Fields/Input';
import { FormProblem } from '@/components/FormProblem';
import { confirmDiscard } from '@/hooks/useLeaveGuard';

interface FormDialogProps extends DialogProps {
	form: { problem?: string; isDirty: boolean; isSubmitting: boolean };
	onSubmit: () => unknown;
	submitLabel?: string;
	needsConnection?: boolean;
}

/** A small form in a dialog. Enter submits it, and closing it with unsaved input asks first. */
export function FormDialog({
	form,
	onSubmit,
	submitLabel,
	needsConnection = true,
	onClose,
	footer,
	children,
	...dialog
}: FormDialogProps) {
	const { t } = useTranslation();
	const handleClose = async () => {
		if (!form.isDirty || (await confirmDiscard())) onClose();
	};
	return (
		<Dialog
			{...dialog}
			onClose={handleClose}
			footer={
				<>
					<FormProblem form={form} />
					<Button
						label={submitLabel ?? t('save')}
						onPress={onSubmit}
						isBusy={form.isSubmitting}
						needsConnection={needsConnection}
					/>
					{footer}
				</>
			}>
			<SubmitContext value={onSubmit}>{children}</SubmitContext>
		</Dialog>
	);
}
