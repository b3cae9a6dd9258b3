import {
	expect,
	newEmail,
	PASSWORD,
	takeShots,
	test,
	visibleText,
} from '@/__tests__/browser/support';

const fill = async (page, values) => {
	for (const [label, value] of Object.entries(values)) {
		await page.getByRole('textbox', { name: label, exact: true }).fill(value);
	}
};
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('check 1: a new account sets up its business and finds an empty Home', async ({ page }) => {
	await page.goto('/');
	await page.getByRole('link', { name: 'Create account' }).click();
	await fill(page, { Name: 'Deniz Yılmaz', 'E-mail': newEmail(), Password: PASSWORD });
	await takeShots(page, 'sign-up');
	await press(page, 'Create account');

	await fill(page, {
		'Company name': 'Malerbetrieb Yılmaz',
		'Street and number': 'Farbgasse 4',
		Postcode: '80331',
		Town: 'München',
		'Tax number (Steuernummer)': '198/113/10010',
		IBAN: 'DE02 1203 0000 0000 2020 52',
	});
	await press(page, 'Finish setup');
	await expect(page.getByLabel('IBAN')).toHaveAttribute('aria-invalid', 'true');
	await takeShots(page, 'setup');
	await fill(page, { IBAN: 'de02 1203 0000 0000 2020 51' });
	await press(page, 'Finish setup');

	await expect(page.getByRole('heading', { name: 'Malerbetrieb Yılmaz' })).toBeVisible();
	await expect(page.getByRole('link', { name: /Open receivables/ })).toContainText('€0.00');
	await expect(page.getByRole('link', { name: /Overdue/ })).toContainText('€0.00');
	await expect(page.getByRole('heading', { name: 'Create your first customer' })).toBeVisible();
	await takeShots(page, 'home-empty');
});

test('a customer is created, found, edited, archived and deleted', async ({ page, owner }) => {
	await page.goto('/customers');
	await press(page, 'New customer');
	await fill(page, {
		Name: 'Familie Öztürk',
		'Street and number': 'Lindenweg 12',
		Postcode: '01067',
		Town: 'Dresden',
		'E-mail': 'post@example.org',
	});
	await takeShots(page, 'customer-dialog');
	await press(page, 'Save');
	await expect(page.getByRole('heading', { name: 'Familie Öztürk' })).toBeVisible();

	await press(page, 'Edit');
	await fill(page, { Town: 'Meißen' });
	await press(page, 'Close');
	await expect(page.getByText('Discard your changes?')).toBeVisible();
	await press(page, 'Cancel');
	await press(page, 'Save');
	await expect(visibleText(page, 'Lindenweg 12, 01067 Meißen')).toBeVisible();
	await takeShots(page, 'customer');

	await press(page, 'Back');
	await page.getByRole('searchbox').fill('öztü');
	await takeShots(page, 'customers');
	await page.getByRole('link', { name: /Öztürk.*Meißen/ }).click();
	await press(page, 'More actions');
	await page.getByRole('button', { name: /^Archive/ }).click();
	await expect(visibleText(page, 'Archived')).toBeVisible();
	expect((await owner.get('/customers')).items).toEqual([]);

	await press(page, 'More actions');
	await press(page, 'Delete');
	await press(page, 'Delete');
	await expect(page).toHaveURL('/customers');
	expect((await owner.get('/customers?archived=true')).items).toEqual([]);
});

test('a price is taken in either spelling', async ({ page, owner }) => {
	await page.goto('/catalogue');
	for (const [Name, price] of [
		['Fassade', '1.234,56'],
		['Gerüst', '1234.56'],
	]) {
		await press(page, 'New item');
		await fill(page, { Name, 'Net price': price });
		await press(page, 'Save');
		await expect(page.getByRole('button', { name: Name })).toContainText('€1,234.56');
	}
	expect((await owner.get('/items')).items.map((item) => item.netPrice)).toEqual([
		'1234.56',
		'1234.56',
	]);
	await takeShots(page, 'catalogue');
});

test('business settings save twice, with a dated change of method, and guard unsaved input', async ({
	page,
	owner,
}) => {
	await page.goto('/settings');
	await takeShots(page, 'settings');
	await page.getByRole('link', { name: /^Business/ }).click();
	await page.getByRole('switch', { name: /§ 19/ }).click();
	await page.getByLabel('Applies from').fill('2098-01-01');
	await press(page, 'Save');
	await expect(page.getByText('From 01/01/2098')).toBeVisible();
	await takeShots(page, 'business');

	await fill(page, { Website: 'yilmaz.example' });
	await press(page, 'Back');
	await press(page, 'Cancel');
	await press(page, 'Save');
	await expect
		.poll(() => owner.get('/business'))
		.toMatchObject({
			website: 'yilmaz.example',
			smallBusiness: false,
			regimes: [{}, { from: '2098-01-01', smallBusiness: true }],
		});
});

test('an ended sign-in leads back to the sign-in screen', async ({ page, owner }) => {
	await page.goto('/customers');
	await expect(page.getByText('Create your first customer')).toBeVisible();
	await owner.post('/auth/logout');
	await page.getByRole('searchbox').fill('a');
	await fill(page, { 'E-mail': owner.email, Password: 'not the password' });
	await press(page, 'Sign in');
	await expect(page.getByLabel('Password', { exact: true })).toHaveAttribute(
		'aria-invalid',
		'true',
	);
	await takeShots(page, 'sign-in');
	await fill(page, { Password: PASSWORD });
	await page.keyboard.press('Enter');
	await expect(page.getByRole('heading', { name: 'Malerbetrieb Yılmaz' })).toBeVisible();
});
