import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { renderScreen } from '@/__tests__/app/support';
import { FilingCard } from '@/components/Taxes/FilingCard';
import { readSecret } from '@/utils/files/readSecret';

jest.mock('expo-document-picker', () => ({
	getDocumentAsync: async () => ({ assets: [{ uri: 'file:///cache/a.pfx', name: 'elster.pfx' }] }),
}));
jest.mock('expo-file-system', () => {
	function File() {}
	Object.assign(File.prototype, { base64: async () => 'a2V5', delete: jest.fn() });
	return { File, Paths: { cache: { uri: 'file:///cache/' } } };
});

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

const viewOf = (fields) => ({
	period: '2027-Q1',
	kind: 'vat_advance',
	service: { name: 'eric', notice: 'Hinweis', needsCertificate: true },
	returns: [
		{
			...{ id: 'r1', version: 2, kind: 'vat_advance', period: '2027-Q1', status: 'validated' },
			...{ figures: { kz83: '190.00' }, checks: { errors: [], hints: [] }, fileKey: 'f1' },
			...fields,
		},
	],
});

beforeEach(() => File.prototype.delete.mockClear());

it('sends with the picked certificate, and leaves no copy of it on the phone', async () => {
	const submit = jest.fn(() => ({}));
	const routes = { 'POST /tax/r1/submit': submit };
	await renderScreen(<FilingCard view={viewOf({ isSendable: true })} />, { routes });
	press('Send directly');
	press('Choose a file');
	await screen.findByText('elster.pfx');
	expect(File.prototype.delete).toHaveBeenCalledTimes(1);
	fireEvent.press(screen.getByRole('switch'));
	fireEvent.changeText(screen.getByLabelText('PIN'), 'geheim');
	press('Send to the tax office now');
	const body = { certificate: 'a2V5', pin: 'geheim', isNoticeRead: true, version: 2 };
	await waitFor(() => expect(submit).toHaveBeenCalledWith(body));
});

it("never deletes the owner's own certificate file", async () => {
	expect(await readSecret({ uri: 'content://downloads/elster.pfx' })).toBe('a2V5');
	expect(File.prototype.delete).not.toHaveBeenCalled();
});

it('offers neither file nor sending once the figures have changed', async () => {
	await renderScreen(<FilingCard view={viewOf({ isSendable: true, isChanged: true })} />);
	expect(screen.getByText(/have changed since the check/)).toBeTruthy();
	expect(screen.queryByRole('button', { name: /Send directly|XML file/ })).toBeNull();
});

it('shows an unknown outcome as not filed, with no way to send again', async () => {
	const service = { name: 'eric', step: 'send', outcome: 'unknown', messages: [] };
	await renderScreen(<FilingCard view={viewOf({ transmission: 'unknown', service })} />);
	expect(screen.queryByText('Filed')).toBeNull();
	expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
		'Enter the transfer ticket',
		'It did not arrive',
	]);
});
