import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/Columns';
import { Toggle } from '@/components/Fields/Toggle';
import { IconButton } from '@/components/IconButton';
import { PeriodCard } from '@/components/PeriodCard';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { addMonths, type Day, endOfMonth, startOfMonth } from '@/domain/days';
import { useAction } from '@/hooks/useAction';
import { type Range, useExportCheck, useExportLog } from '@/hooks/useExports';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { unwrap } from '@/utils/api/client';
import { type Adviser, exportsApi } from '@/utils/api/datev';
import { downloadFile, filePath } from '@/utils/api/files';
import { notify, notifyError } from '@/utils/notices';

import { CheckCard } from './CheckCard';
import { ExportLog } from './ExportLog';
import { PackageCard } from './PackageCard';

interface ExportScreenProps {
	adviser: Adviser;
}

/** Last month while something of it is left to hand over, and otherwise this one. */
function useMonth() {
	const thisMonth = startOfMonth(useToday());
	const lastMonth = addMonths(thisMonth, -1);
	const [chosen, choose] = useState<Day>();
	const { data } = useExportCheck({ to: endOfMonth(lastMonth) });
	return [chosen ?? (data?.count === 0 ? thisMonth : lastMonth), choose] as const;
}

export function ExportScreen({ adviser }: ExportScreenProps) {
	const { t } = useTranslation('datev');
	const format = useFormat();
	const [month, setMonth] = useMonth();
	const [isOnlyMonth, setIsOnlyMonth] = useState(false);
	const range: Range = { ...(isOnlyMonth && { from: month }), to: endOfMonth(month) };
	const query = useExportCheck(range);
	const create = useAction(() => unwrap(exportsApi.datev.$post({ json: range })), {
		onSuccess: ({ fileKey }) => {
			notify(t(fileKey ? 'export.created' : 'export.nothing'));
			if (fileKey) downloadFile(filePath(fileKey)).catch(notifyError);
		},
	});
	const { log, ...run } = useExportLog(create.isBusy);
	const handleCreate = () => {
		setMonth(month);
		create.run();
	};
	const monthName = format.month(month);
	const main = (
		<>
			<PeriodCard
				title={isOnlyMonth ? monthName : t('export.until', { month: monthName })}
				onPrevious={() => setMonth(addMonths(month, -1))}
				onNext={() => setMonth(addMonths(month, 1))}>
				<Toggle label={t('export.onlyMonth')} value={isOnlyMonth} onChange={setIsOnlyMonth} />
			</PeriodCard>
			<QueryView query={query}>
				{(check) => (
					<>
						<CheckCard check={check} onIncludeEarlier={() => setIsOnlyMonth(false)} />
						<PackageCard check={check} range={range} {...run} onCreate={handleCreate} />
					</>
				)}
			</QueryView>
		</>
	);
	return (
		<Screen
			title={t('export.title')}
			backTo='/taxes'
			actions={
				<IconButton icon='settings-outline' label={t('adviser.title')} href='/taxes/adviser' />
			}>
			<Columns main={main} side={<ExportLog log={log} adviserEmail={adviser.email} />} />
		</Screen>
	);
}
