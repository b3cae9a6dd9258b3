import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/Columns';
import { PeriodCard } from '@/components/PeriodCard';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { addMonths, monthOf } from '@/domain/days';
import { useFormat } from '@/hooks/useFormat';
import { usePayroll } from '@/hooks/usePayroll';
import { useToday } from '@/hooks/useToday';

import { HoursCard } from './HoursCard';
import { PayrollFilesCard } from './PayrollFilesCard';
import { PayrollSettingsCard } from './PayrollSettingsCard';

/** Until then the month to settle is usually the one that has ended. */
const MID_MONTH = '15';

export function PayrollScreen() {
	const { t } = useTranslation('team');
	const format = useFormat();
	const today = useToday();
	const [offset, setOffset] = useState(today.slice(8) < MID_MONTH ? -1 : 0);
	const month = monthOf(addMonths(today, offset));
	return (
		<Screen title={t('payroll.title')} backTo='/taxes'>
			<PeriodCard
				title={format.month(month)}
				onPrevious={() => setOffset(offset - 1)}
				onNext={() => setOffset(offset + 1)}
			/>
			<QueryView query={usePayroll(month)}>
				{(payroll) => (
					<Columns
						main={
							<>
								<HoursCard payroll={payroll} />
								<PayrollFilesCard payroll={payroll} />
							</>
						}
						side={<PayrollSettingsCard payroll={payroll} />}
					/>
				)}
			</QueryView>
		</Screen>
	);
}
