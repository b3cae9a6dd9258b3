import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/Chips';
import { SelectField } from '@/components/Fields';
import { FieldFrame } from '@/components/Fields/FieldFrame';
import { useEditor } from '@/components/SalesEditor/EditorContext';
import { Spot } from '@/components/SalesEditor/Spot';
import type { LineRole } from '@/utils/salesEditor/lineActions';
import { basesFor } from '@/utils/salesEditor/lineOrder';

import { useLine } from './useLine';
import { useRowLabel } from './useRowLabel';

interface LineRoleChoiceProps {
	rowKey: string;
}

/** Whether the line counts, or is priced for the customer to choose. */
export function LineRoleChoice({ rowKey }: LineRoleChoiceProps) {
	const { t } = useTranslation('editor');
	const { control, lines, values } = useEditor();
	const { optional, alternativeTo } = useLine(rowKey);
	const labelOf = useRowLabel();
	const bases = basesFor(values(), rowKey).map((row) => ({
		value: row.line.id,
		label: labelOf(row),
	}));
	const roles: LineRole[] =
		bases.length > 0 ? ['counted', 'option', 'alternative'] : ['counted', 'option'];
	const role: LineRole = !optional ? 'counted' : alternativeTo ? 'alternative' : 'option';
	const name = `rows.${rowKey}.alternativeTo` as const;
	return (
		<>
			<FieldFrame label={t('lines.role')} hint={optional ? t('lines.roleHint') : undefined}>
				<Chips<LineRole>
					label={t('lines.role')}
					options={roles.map((value) => ({ value, label: t(`lines.roles.${value}`) }))}
					value={role}
					onChange={(next) => next !== role && lines.setRole(rowKey, next)}
				/>
			</FieldFrame>
			{!!alternativeTo && (
				<Spot field={name}>
					<SelectField
						control={control}
						name={name}
						options={bases}
						onChange={(id) => lines.setBase(rowKey, id)}
					/>
				</Spot>
			)}
		</>
	);
}
