import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { refusal, renderScreen, SERVER } from '@/__tests__/app/support';
import { CUSTOMER } from '@/__tests__/support/samples';
import { ItemDialog } from '@/components/Catalogue/ItemDialog';
import { CustomerDialog } from '@/components/Customers/CustomerDialog';
import { MomentInput, Select } from '@/components/Fields';
import { FilePreview } from '@/components/FilePreview';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

it.each([
	['1.234,56', '1234.56'],
	['1234.56', '1234.56'],
	['1,250', '1250'],
	['12,- €', '12'],
])('saves the price typed as %s as %s', async (typed, netPrice) => {
	const onSaved = jest.fn();
	await renderScreen(<ItemDialog onSaved={onSaved} onClose={jest.fn()} />, {
		routes: { 'POST /items': (body) => body },
	});
	type('Name', 'Fassade');
	type('Net price', typed);
	expect(!!screen.queryByText('Read as 1250')).toBe(typed === '1,250');
	press('Save');
	await waitFor(() => expect(onSaved).toHaveBeenCalledWith(expect.objectContaining({ netPrice })));
});

it('shows a refusal beside its field, and in the banner when the field is folded away', async () => {
	let field = 'name';
	const customer = { ...CUSTOMER, id: 'c1', version: 1 };
	await renderScreen(<CustomerDialog customer={customer} onClose={jest.fn()} />, {
		routes: { 'PATCH /customers/c1': () => refusal(422, 'required', field) },
	});
	press('Save');
	await screen.findByText('Check the marked fields.');
	field = 'notes';
	press('Save');
	await screen.findByText(/^Notes: /);
	expect(screen.getByLabelText('Name').props.value).toBe(CUSTOMER.name);
});

it("takes a day from Android's date picker", async () => {
	const onChange = jest.fn();
	await renderScreen(
		<MomentInput mode='date' label='Due' value='2027-03-28' onChange={onChange} />,
	);
	press('Due');
	const [[picker]] = DateTimePickerAndroid.open.mock.calls;
	expect(picker.value).toEqual(new Date(2027, 2, 28));
	act(() => picker.onValueChange({}, new Date(2027, 9, 31, 23, 30)));
	expect(onChange).toHaveBeenCalledWith('2027-10-31');
});

it('chooses from a sheet', async () => {
	const onChange = jest.fn();
	const options = [
		{ value: 19, label: 'Full' },
		{ value: 0, label: 'Zero' },
	];
	await renderScreen(<Select label='Rate' options={options} value={19} onChange={onChange} />);
	press('Rate: Full');
	press('Zero');
	expect(onChange).toHaveBeenCalledWith(0);
});

it("opens a PDF in the server's viewer page", async () => {
	await renderScreen(
		<FilePreview content={{ bytes: new Uint8Array([37]), mimeType: 'application/pdf' }} />,
	);
	expect(screen.UNSAFE_getByType(WebView).props.source).toEqual({
		uri: `${SERVER}/pdf/index.html`,
	});
});
