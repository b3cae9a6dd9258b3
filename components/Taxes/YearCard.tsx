import type { ReactNode } from 'react';

import type { FigureProps } from '@/components/Figure';
import { PeriodCard } from '@/components/PeriodCard';
import { yearOf } from '@/domain/days';
import { useToday } from '@/hooks/useToday';

const FIRST_YEAR = 2000;

interface YearCardProps {
	year: number;
	onChange: (year: number) => void;
	figures?: FigureProps[];
	children?: ReactNode;
}

export function YearCard({ year, onChange, ...card }: YearCardProps) {
	const thisYear = yearOf(useToday());
	return (
		<PeriodCard
			{...card}
			title={String(year)}
			onPrevious={year > FIRST_YEAR ? () => onChange(year - 1) : undefined}
			onNext={year < thisYear ? () => onChange(year + 1) : undefined}
		/>
	);
}
