import { Banner } from '@/components/Banner';

interface FormProblemProps {
	form: { problem?: string };
}

/** Why the form was not saved. It belongs beside the submit button. */
export function FormProblem({ form }: FormProblemProps) {
	return form.problem ? <Banner tone='danger' text={form.problem} /> : null;
}
