import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/Fields';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import type { AssignmentForm } from '@/domain/team/forms';
import { useAction } from '@/hooks/useAction';
import type { ZodForm } from '@/hooks/useZodForm';
import { currentPosition } from '@/utils/site/currentPosition';
import { positionOf, type Site } from '@/utils/site/mapLink';

interface PositionFieldProps {
	form: ZodForm<AssignmentForm>;
}

export function PositionField({ form }: PositionFieldProps) {
	const { t } = useTranslation(['team', 'common']);
	const [lat, lng] = useWatch({ control: form.control, name: ['lat', 'lng'] });
	const position = positionOf({ lat: lat === '' ? null : lat, lng: lng === '' ? null : lng });
	const setPosition = (site: Site) => {
		for (const name of ['lat', 'lng'] as const)
			form.setValue(name, site[name] ?? null, { shouldDirty: true });
	};
	const locate = useAction(currentPosition, { onSuccess: (found) => found && setPosition(found) });
	return (
		<FieldFrame label={t('schedule.position')} hint={t('schedule.positionHint')}>
			{position ? (
				<ListRow
					icon='location-outline'
					title={position}
					trailing={
						<IconButton icon='close' label={t('common:remove')} onPress={() => setPosition({})} />
					}
				/>
			) : (
				<Button
					variant='outlined'
					icon='locate-outline'
					label={t('schedule.usePosition')}
					onPress={locate.run}
					isBusy={locate.isBusy}
				/>
			)}
		</FieldFrame>
	);
}
