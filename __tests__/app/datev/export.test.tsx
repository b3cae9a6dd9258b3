import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { renderScreen } from '@/__tests__/app/support';
import ExportRoute from '@/app/(stack)/taxes/export';
import { saveFile } from '@/utils/files/device';

jest.mock('@/utils/files/device');

const CHECK = {
	count: 100_000,
	obstacles: [],
	balances: [],
	awaitingReview: 0,
	unmatchedBank: 0,
	leftBefore: 0,
	withoutFile: { count: 0, items: [] },
};
const RUNNING = {
	id: 'e1',
	createdAt: '2027-04-01T08:00:00Z',
	to: '2027-03-31',
	count: 0,
	status: 'running',
};

const show = (routes) =>
	renderScreen(<ExportRoute />, {
		routes: { 'GET /adviser': { isSetUp: true }, 'GET /exports/datev/check': CHECK, ...routes },
	});

it('follows an export that was already running, until it has failed', async () => {
	let entry: object = { ...RUNNING, progress: { step: 'documents', percent: 55 } };
	await show({ 'GET /exports': () => ({ items: [entry], nextCursor: null }) });
	await screen.findByText('Collecting the documents');
	expect(screen.getByRole('button', { name: 'Create package' })).toBeDisabled();
	entry = { ...RUNNING, status: 'failed', progress: null, failure: { code: 'exportInterrupted' } };
	await screen.findByText(/The export was interrupted/, {}, { timeout: 10_000 });
	expect(screen.getByRole('button', { name: 'Create package' })).toBeEnabled();
});

it('hands the finished package to the phone', async () => {
	const headers = {
		'Content-Type': 'application/zip',
		'Content-Disposition': 'attachment; filename="DATEV 1.zip"',
	};
	await show({
		'GET /exports': { items: [], nextCursor: null },
		'POST /exports/datev': { id: 'e1', fileKey: 'f1', count: 100_000 },
		'GET /files/f1': new Response('PK', { headers }),
	});
	fireEvent.press(await screen.findByRole('button', { name: 'Create package' }));
	const file = expect.objectContaining({ name: 'DATEV 1.zip', mimeType: 'application/zip' });
	await waitFor(() => expect(saveFile).toHaveBeenCalledWith(file));
});
