import { useWatch } from 'react-hook-form';

import { Chips } from '@/components/Chips';
import { FieldFrame } from '@/components/Fields';
import { clashesOf } from '@/domain/team/assignments';
import { type AssignmentForm, typedSpan } from '@/domain/team/forms';
import { dayAt } from '@/domain/team/berlinTime';
import { useAssignments } from '@/hooks/useAssignments';
import { useField } from '@/hooks/useField';
import { useMemberOptions } from '@/hooks/useMembers';
import { useToday } from '@/hooks/useToday';
import type { FormControl } from '@/hooks/useZodForm';

import { ClashWarning } from './ClashWarning';

interface TeamFieldProps {
	control: FormControl<AssignmentForm>;
	assignmentId: string;
}

/** Who goes, with a warning as soon as one of them is needed elsewhere. */
export function TeamField({ control, assignmentId: id }: TeamFieldProps) {
	const { field, frame } = useField({ control, name: 'memberIds' });
	const { memberIds = [], status = 'planned', ...typed } = useWatch({ control });
	const today = useToday();
	const span = typedSpan(typed);
	const { data = [] } = useAssignments(
		span ? dayAt(span.start) : today,
		span ? dayAt(span.end) : today,
	);
	const people = useMemberOptions().filter(
		({ value, active }) => active || memberIds.includes(value),
	);
	const names = new Map(people.map(({ value, label }) => [value, label]));
	const handleToggle = (memberId: string) =>
		field.onChange(
			memberIds.includes(memberId)
				? memberIds.filter((one) => one !== memberId)
				: [...memberIds, memberId],
		);
	return (
		<FieldFrame {...frame}>
			<Chips label={frame.label} options={people} value={memberIds} onChange={handleToggle} />
			{span && (
				<ClashWarning clashes={clashesOf({ ...span, id, memberIds, status }, data, names)} />
			)}
		</FieldFrame>
	);
}
