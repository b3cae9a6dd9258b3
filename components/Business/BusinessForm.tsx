import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { FormProblem } from '@/components/FormProblem';
import { Screen } from '@/components/Screen';
import { businessInput } from '@/domain/business/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import { type Business, businessApi } from '@/utils/api/account';
import { unwrap } from '@/utils/api/client';
import { notify } from '@/utils/notices';

import { BankCard } from './BankCard';
import { CompanyCard } from './CompanyCard';
import { LetterCard } from './LetterCard';
import { NumbersCard } from './NumbersCard';
import { RegimeChange } from './RegimeChange';
import { TaxCard } from './TaxCard';

interface BusinessFormProps {
	business: Business;
}

export function BusinessForm({ business }: BusinessFormProps) {
	const { t } = useTranslation(['common', 'checks']);
	const [loaded, setLoaded] = useState(business);
	const form = useZodForm(businessInput, { values: { ...loaded, regimeFrom: null } });
	// What was cached gives way to the server's answer, but never under the user's hands.
	if (!form.isDirty && business.version > loaded.version) setLoaded(business);
	const handleSubmit = form.submit(async ({ regimeFrom, nextInvoiceNo, ...fields }) => {
		const isRegimeChanged =
			fields.smallBusiness !== loaded.smallBusiness || fields.vatMethod !== loaded.vatMethod;
		const json = {
			...fields,
			...(isRegimeChanged && { regimeFrom }),
			...(!business.hasIssued && { nextInvoiceNo }),
		};
		setLoaded(await unwrap(businessApi.index.$put({ json })));
		notify(t('saved'));
	});
	const { control } = form;
	return (
		<Screen
			title={t('checks:fields.business')}
			backTo='/settings'
			footer={
				<>
					<FormProblem form={form} />
					<Button
						label={t('save')}
						isBusy={form.isSubmitting}
						needsConnection
						onPress={handleSubmit}
					/>
				</>
			}>
			<Columns
				isEven
				main={
					<>
						<CompanyCard control={control} />
						<LetterCard control={control} />
					</>
				}
				side={
					<>
						<TaxCard control={control}>
							<RegimeChange control={control} business={loaded} />
						</TaxCard>
						<BankCard control={control} />
						<NumbersCard control={control} hasIssued={business.hasIssued} />
					</>
				}
			/>
		</Screen>
	);
}
