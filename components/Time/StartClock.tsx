import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Select } from '@/components/Fields';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';

import { saveEntry } from './saveEntry';
import { useAssignmentOptions } from './useAssignmentOptions';

interface StartClockProps {
	isDisabled: boolean;
}

export function StartClock({ isDisabled }: StartClockProps) {
	const { t } = useTranslation('team');
	const memberId = useSession().member?.id ?? '';
	const options = useAssignmentOptions(useToday());
	const [chosen, setChosen] = useState<string | null>(null);
	const assignmentId = options.find(({ value }) => value === chosen)?.value ?? null;
	const start = useAction(() =>
		saveEntry({
			memberId,
			assignmentId,
			start: new Date().toISOString(),
			end: null,
			breakMin: 0,
			notes: null,
		}),
	);
	return (
		<View className='gap-3'>
			{options.length > 1 && (
				<Select
					label={t('fields.assignmentId')}
					options={options}
					value={assignmentId}
					onChange={setChosen}
				/>
			)}
			<Button
				icon='play'
				label={t('time.start')}
				onPress={start.run}
				isBusy={start.isBusy}
				isDisabled={isDisabled}
			/>
		</View>
	);
}
