import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { NumberField } from '@/components/Fields';
import { Figure } from '@/components/Figure';
import { FormProblem } from '@/components/FormProblem';
import { Text } from '@/components/Text';
import { minutesOf, timeAt } from '@/domain/team/berlinTime';
import { checkWork, hoursAndMinutes } from '@/domain/team/hours';
import { breakInput } from '@/domain/team/forms';
import type { ShownEntry } from '@/hooks/useTimeEntries';
import { useZodForm } from '@/hooks/useZodForm';

import { saveEntry } from './saveEntry';

const TICK_MS = 5000;

const timeNow = () => new Date().toISOString();

interface RunningCardProps {
	entry: ShownEntry;
	onEdit: (entry: ShownEntry) => void;
}

export function RunningCard({ entry, onEdit }: RunningCardProps) {
	const { t } = useTranslation('team');
	const [now, setNow] = useState(timeNow);
	const form = useZodForm(breakInput, {
		isGuarded: false,
		defaultValues: { breakMin: entry.breakMin || null },
	});

	useEffect(() => {
		const timer = setInterval(() => setNow(timeNow()), TICK_MS);
		return () => clearInterval(timer);
	}, []);

	const handleStop = form.submit(async ({ breakMin }) => {
		const stopped = { ...entry, end: timeNow(), breakMin: breakMin ?? 0 };
		// A clock that was forgotten needs its real end typed in.
		if (checkWork(stopped).length > 0) onEdit({ ...stopped, end: null });
		else await saveEntry(stopped, entry);
	});

	return (
		<Card>
			<Figure
				label={t('time.runningSince', { time: timeAt(entry.start) })}
				value={t('time.length', {
					length: hoursAndMinutes(Math.max(0, minutesOf({ start: entry.start, end: now }))),
				})}
				tone='success'
			/>
			{!!entry.assignmentTitle && <Text>{entry.assignmentTitle}</Text>}
			<NumberField control={form.control} name='breakMin' isInteger />
			<FormProblem form={form} />
			<Button icon='stop' label={t('time.stop')} onPress={handleStop} isBusy={form.isSubmitting} />
		</Card>
	);
}
