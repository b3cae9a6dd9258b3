import { useAction } from '@/hooks/useAction';
import { unwrap } from '@/utils/api/client';
import { taxApi, type TaxPeriod, type TaxReturn } from '@/utils/api/tax';

const returnApi = taxApi[':id'];
const byId = ({ id, version }: TaxReturn) => ({ param: { id }, json: { version } });

export const useTaxActions = ({ kind, period }: TaxPeriod) => ({
	validate: useAction(async () => {
		const record = await unwrap(taxApi.index.$post({ json: { kind, period } }));
		return unwrap(returnApi.validate.$post(byId(record)));
	}),
	correct: useAction((record: TaxReturn) => unwrap(returnApi.correct.$post(byId(record)))),
	discard: useAction((record: TaxReturn) => unwrap(returnApi.$delete(byId(record)))),
	release: useAction((record: TaxReturn) => unwrap(returnApi['not-arrived'].$post(byId(record)))),
});
