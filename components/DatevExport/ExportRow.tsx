import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ActionSheet';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { findingText } from '@/locales/describeFinding';
import type { DatevExport } from '@/utils/api/datev';

import { MailDialog } from './MailDialog';
import { useExportActions } from './useExportActions';

interface ExportRowProps {
	item: DatevExport;
	adviserEmail?: string | null;
}

const TONES = { running: 'action', failed: 'danger', withdrawn: 'muted' } as const;

export function ExportRow({ item, adviserEmail }: ExportRowProps) {
	const { t, i18n } = useTranslation('datev');
	const format = useFormat();
	const [open, setOpen] = useState<'actions' | 'mail'>();
	const actions = useExportActions(item, () => setOpen('mail'));
	const { status, count, failure, mailedTo } = item;
	const to = format.day(item.to);
	const title = item.from
		? t('log.range', { from: format.day(item.from), to })
		: t('log.until', { to });
	const facts = [format.dateTime(item.createdAt), count > 0 && t('export.bookings', { count })];
	const handleClose = () => setOpen(undefined);
	return (
		<>
			<ListRow
				title={title}
				subtitle={facts.filter(Boolean).join(' · ')}
				icon='cube-outline'
				onPress={item.fileKey ? () => setOpen('actions') : undefined}>
				{status !== 'done' && <Badge label={t(`log.${status}`)} tone={TONES[status]} />}
				{failure && <Text variant='caption'>{findingText(i18n, failure)}</Text>}
				{!!mailedTo && (
					<Text variant='caption' tone='success' className='max-w-full'>
						{t('log.mailed', { email: mailedTo })}
					</Text>
				)}
			</ListRow>
			{open === 'actions' && <ActionSheet title={title} actions={actions} onClose={handleClose} />}
			{open === 'mail' && <MailDialog item={item} email={adviserEmail} onClose={handleClose} />}
		</>
	);
}
