import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/__tests__/app/support';
import { AccountsScreen } from '@/components/Bank/AccountsScreen';

const ACCOUNT = {
	id: 'a1',
	iban: 'DE02120300000000202051',
	consent: 'valid',
	consentExpires: '2027-05-30T10:00:00.000Z',
};
const DONE = {
	id: 'd1',
	question: null,
	result: { added: 3, duplicates: 0, pending: 0, isBalanced: true },
};

const approval = (mayPoll) => ({
	id: 'd1',
	question: { kind: 'approval', challenge: 'In der App freigeben', waitSeconds: 0.05, mayPoll },
});

async function fetchWith(first, ...steps) {
	const routes = {
		'GET /bank/accounts': { items: [ACCOUNT], nextCursor: null, canConnect: true },
		'POST /bank/accounts/a1/fetch': first,
		'POST /bank/dialogs/d1': () => steps.shift(),
	};
	const calls = await renderScreen(<AccountsScreen />, { routes });
	fireEvent.press(await screen.findByRole('button', { name: 'Fetch transactions' }));
	fireEvent.changeText(screen.getByLabelText('PIN'), '12345');
	fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
	return () =>
		calls.filter(({ route }) => route.includes('dialogs')).map(({ body }) => body.answer);
}

it("passes on a choice, then asks by itself until the bank's app has approved", async () => {
	const options = [
		{ value: '921', label: 'pushTAN' },
		{ value: '910', label: 'chipTAN' },
	];
	const answers = await fetchWith(
		{ id: 'd1', question: { kind: 'method', options } },
		approval(true),
		approval(true),
		DONE,
	);
	fireEvent.press(await screen.findByText('pushTAN'));
	await screen.findByText('New transactions: 3.', {}, { timeout: 20_000 });
	expect(answers()).toEqual(['921', '', '']);
});

it('waits for the person where the bank allows no polling', async () => {
	const answers = await fetchWith(approval(false), DONE);
	await screen.findByText('In der App freigeben');
	expect(answers()).toEqual([]);
	fireEvent.press(screen.getAllByRole('button', { name: 'Continue' }).at(-1));
	await screen.findByText('New transactions: 3.');
});
