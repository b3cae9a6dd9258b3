import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { refusal, renderScreen } from '@/__tests__/app/support';
import { ImportReview } from '@/components/Import/ImportReview';

const FILE_KEY = '00000000-0000-4000-8000-000000000001';
const ITEM = { name: 'Dach', unit: '', netPrice: '5.00', vatRate: 19 };

function previewOf({ columns = ['name', null] }) {
	const isWhole = columns.includes('netPrice');
	return {
		hasHeader: true,
		columns: ['Artikel', 'Kosten'].map((title, index) => ({
			title,
			example: '',
			field: columns[index],
		})),
		columnFaults: isWhole ? [] : [{ field: 'netPrice', code: 'noColumn' }],
		counts: { added: Number(isWhole), updated: 0, duplicates: 0, faulty: 0 },
		faults: [],
		additions: isWhole ? [{ row: 2, fields: ITEM }] : [],
		duplicates: [],
	};
}

const review = (routes, onDone = jest.fn()) =>
	renderScreen(
		<ImportReview kind='items' name='a.csv' fileKey={FILE_KEY} picker={null} onDone={onDone} />,
		{ routes },
	);

it('imports with the column that was chosen in the sheet', async () => {
	const onDone = jest.fn();
	await review({ 'POST /imports/preview': previewOf, 'POST /imports': (body) => body }, onDone);
	await screen.findByText('Net price: Choose a column for this.');
	fireEvent.press(screen.getByRole('button', { name: /Kosten/ }));
	fireEvent.press(screen.getByText('Net price'));
	fireEvent.press(await screen.findByRole('button', { name: 'Import 1 entry' }));
	await waitFor(() => expect(onDone.mock.calls[0]?.[0].columns).toEqual(['name', 'netPrice']));
});

it('shows the reason that the server gives for refusing a file', async () => {
	await review({ 'POST /imports/preview': refusal(422, 'notSpreadsheet', 'fileKey') });
	expect(await screen.findByText('notSpreadsheet')).toBeTruthy();
});
