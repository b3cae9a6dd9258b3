import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { SubmitContext } from '@/components/Fields';
import { FormProblem } from '@/components/FormProblem';

interface AuthFormProps {
	form: { problem?: string; isSubmitting: boolean };
	submitLabel: string;
	onSubmit: () => unknown;
	children: ReactNode;
}

export function AuthForm({ form, submitLabel, onSubmit, children }: AuthFormProps) {
	return (
		<SubmitContext value={onSubmit}>
			{children}
			<FormProblem form={form} />
			<Button label={submitLabel} onPress={onSubmit} isBusy={form.isSubmitting} needsConnection />
		</SubmitContext>
	);
}
