import { useState } from 'react';
import {
	type FieldErrors,
	type FieldPath,
	type FieldValues,
	type Resolver,
	set,
	useForm,
	type UseFormProps,
} from 'react-hook-form';
import type * as z from 'zod';

import { check, type Finding } from '@/domain/findings';
import { isFieldShown } from '@/hooks/useField';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { findingMessage, findingText } from '@/locales/describeFinding';
import { ApiError, errorText } from '@/utils/api/errors';
import { refreshQueries } from '@/utils/api/queryClient';
import { i18n } from '@/utils/i18n';

const errorOf = (finding: Finding) => ({ type: finding.code, message: findingText(i18n, finding) });

function resolverFor<Values extends FieldValues, Output>(
	schema: z.ZodType<Output, Values>,
): Resolver<Values, unknown, Output> {
	return (values) => {
		const result = check(schema, values);
		if (!result.findings) return { values: result.data, errors: {} };
		const errors: FieldErrors<Values> = {};
		// React Hook Form drops errors under `root` before it decides whether to submit.
		for (const finding of result.findings) set(errors, finding.field || 'whole', errorOf(finding));
		return { values: {}, errors };
	};
}

interface ZodFormOptions<Values extends FieldValues, Output> extends Omit<
	UseFormProps<Values, unknown, Output>,
	'resolver'
> {
	/** Whether leaving with unsaved input asks first. */
	isGuarded?: boolean;
}

/** React Hook Form, checked by the schema that the server uses too. */
export function useZodForm<Values extends FieldValues, Output>(
	schema: z.ZodType<Output, Values>,
	{ isGuarded = true, ...options }: ZodFormOptions<NoInfer<Values>, NoInfer<Output>> = {},
) {
	const form = useForm<Values, unknown, Output>({ ...options, resolver: resolverFor(schema) });
	const [refusal, setRefusal] = useState<string>();
	const { isDirty, isSubmitting, errors } = form.formState;
	useLeaveGuard(isGuarded && isDirty && !isSubmitting);

	function showFindings(findings: Finding[]) {
		const shown = findings.filter(({ field }) => isFieldShown(form.control, field));
		shown.forEach((finding, index) =>
			form.setError(finding.field as FieldPath<Values>, errorOf(finding), {
				shouldFocus: index === 0,
			}),
		);
		const others = findings.filter((finding) => !shown.includes(finding));
		setRefusal(others.map((finding) => findingMessage(i18n, finding)).join('\n'));
	}

	function showError(error: unknown) {
		if (error instanceof ApiError) showFindings(error.findings);
		else setRefusal(errorText(error));
	}

	async function run(save: (data: Output) => unknown, data: Output) {
		setRefusal(undefined);
		try {
			await save(data);
			form.reset(form.getValues(), { keepValues: true });
			void refreshQueries();
		} catch (error) {
			showError(error);
		}
	}

	/** Makes a button's handler: checks the input, calls `save`, and shows what was refused. */
	const submit = (save: (data: Output) => unknown) => async () => {
		if (isSubmitting) return;
		await form.handleSubmit(
			(data) => run(save, data),
			() => showFindings(check(schema, form.getValues()).findings ?? []),
		)();
	};

	const hasMarkedFields = Object.keys(errors).length > 0;
	const problem = refusal || (hasMarkedFields ? i18n.t('checkFields') : undefined);
	return { ...form, submit, showError, problem, isDirty, isSubmitting };
}

export type ZodForm<Schema extends z.ZodType<unknown, FieldValues>> = ReturnType<
	typeof useZodForm<z.input<Schema>, z.output<Schema>>
>;

export type FormControl<Schema extends z.ZodType<unknown, FieldValues>> =
	ZodForm<Schema>['control'];
