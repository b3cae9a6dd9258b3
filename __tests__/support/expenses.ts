export const expense = (more = {}) => ({
	supplier: 'Baustoffe Kern GmbH',
	docDate: '2027-02-05',
	category: 'goods',
	amounts: [{ vatRate: 19, gross: '595.00' }],
	...more,
});

export const at = (vatRate, gross) => ({ vatRate, gross });

const select = (office, query) => office.services.db.$client.prepare(query);

/** The whole journal as `[cents, account, contra, taxCase]`. */
export const journal = (office) =>
	select(office, 'select amount, account, contra, tax_case from postings order by id').raw().all();

export const column = (office, name) =>
	select(office, `select ${name} from postings order by id`).pluck().all();

/** Sums of the effects by `tax_date` or `cash_date`, as `[day, role, taxCase, net, vat]`. */
export const effectsBy = (office, date) =>
	select(
		office,
		`select ${date}, role, tax_case, sum(net), sum(vat) from effects where ${date} is not null
		group by 1, 2, 3 having sum(net) <> 0 or sum(vat) <> 0 order by 1, 2, 3`,
	)
		.raw()
		.all();
