/** The widths of the table's columns, shared by its head and its rows. */
export const COLUMNS = {
	position: 'w-9',
	text: 'min-w-0 flex-1',
	qty: 'w-[84px]',
	unit: 'w-[92px]',
	unitPrice: 'w-24',
	amount: 'w-24',
};
