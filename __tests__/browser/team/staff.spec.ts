import { readFileSync } from 'node:fs';

import {
	addMember,
	expect,
	newEmail,
	PASSWORD,
	signInAs,
	takeShots,
	test,
	visibleText,
} from '@/__tests__/browser/support';
import { addMonths, berlinDay, startOfMonth } from '@/domain/days';
import { instantOf } from '@/domain/team/berlinTime';

const today = berlinDay(new Date());

test('an invited person lands on Home, and loses access when deactivated', async ({
	page,
	browser,
	owner,
}) => {
	const email = newEmail();
	await page.goto('/employees');
	await page.getByRole('button', { name: 'Invite an employee' }).click();
	await page.getByLabel('E-mail').fill(email);
	await page.getByRole('button', { name: 'Invite', exact: true }).click();
	const link = await visibleText(page, /sign-up\?invite=/).innerText();
	await takeShots(page, 'invite');

	const phone = await browser.newPage();
	await phone.goto(link);
	await phone.getByLabel('E-mail').fill(email);
	await phone.getByLabel('Password', { exact: true }).fill(PASSWORD);
	await phone.keyboard.press('Enter');
	await expect(phone.getByRole('heading', { name: "Today's assignments" })).toBeVisible();
	const memberIds = [(await owner.get(`/members?q=${email}`)).items[0].id];
	await owner.post('/assignments', {
		title: 'Paint the hall',
		memberIds,
		start: instantOf(today, '08:00'),
		end: instantOf(today, '12:00'),
	});
	await phone.reload();
	await expect(visibleText(phone, 'Paint the hall')).toBeVisible();
	await takeShots(phone, 'home');

	await page.reload();
	await page.getByRole('button', { name: email }).click();
	await page.getByLabel('Name', { exact: true }).fill('Ali Haddad');
	await page.getByLabel('Hourly rate').fill('18,50');
	await page.getByLabel('Personnel number').fill('42');
	await page.getByRole('switch', { name: 'Active' }).click();
	await takeShots(page, 'member');
	await page.getByRole('button', { name: 'Save' }).click();
	await expect(
		page.getByRole('button', { name: /Ali Haddad.*Deactivated.*18\.50.*42/ }),
	).toBeVisible();
	await takeShots(page, 'employees');
	await phone.reload();
	await expect(phone).toHaveURL(/sign-in/);
	await phone.close();
});

test('hours by clock and by hand', async ({ page, request, owner }) => {
	await signInAs(page, await addMember(request, owner, 'field', 'Anna'));
	await page.goto('/time');
	await page.getByRole('button', { name: 'Start the clock' }).click();
	await expect(visibleText(page, /Running since/)).toBeVisible();
	await takeShots(page, 'clock');
	await page.getByRole('button', { name: 'Stop the clock' }).click();
	await expect(page.getByRole('button', { name: 'Start the clock' })).toBeVisible();

	await page.getByRole('button', { name: 'Earlier' }).click();
	async function addTime(start, end) {
		await page.getByRole('button', { name: 'Add time' }).click();
		await page.getByLabel('Date').fill(addMonths(startOfMonth(today), -1));
		await page.getByLabel('Start', { exact: true }).fill(start);
		await page.getByLabel('End', { exact: true }).fill(end);
		await page.getByLabel('Break in minutes').fill('30');
		await page.getByRole('button', { name: 'Save' }).click();
	}
	await addTime('22:00', '06:00');
	await expect(visibleText(page, '7:30 h')).toBeVisible();
	await addTime('20:00', '23:00');
	await expect(visibleText(page, /This overlaps the entry/)).toBeVisible();
	await takeShots(page, 'entry');
	await page.getByLabel('End', { exact: true }).fill('22:00');
	await page.getByRole('button', { name: 'Save' }).click();
	await expect(visibleText(page, /^9:00$/)).toBeVisible();
	await takeShots(page, 'time');

	await visibleText(page, '7:30 h').click();
	await page.getByLabel('Break in minutes').fill('45');
	await page.getByRole('button', { name: 'Save' }).click();
	await visibleText(page, '7:15 h').click();
	await page.getByRole('button', { name: 'Change log' }).click();
	await expect(page.getByRole('dialog').getByText(/(30|45) min break/)).toHaveCount(2);
});

test('the owner downloads the payroll file of a month', async ({ page, request, owner }) => {
	const anna = await addMember(request, owner, 'field', 'Anna Kowalska');
	await owner.patch(`/members/${(await anna.get('/me')).member.id}`, { personnelNo: '42' });
	await owner.put('/adviser', { consultantNo: '1001', clientNo: '1', chart: '03' });
	await anna.post('/time-entries', {
		start: instantOf(today, '08:00'),
		end: instantOf(today, '15:45'),
	});
	await page.goto('/taxes/payroll');
	if (today.slice(8) < '15') await page.getByRole('button', { name: 'Later' }).click();
	await expect(visibleText(page, '7.75 h')).toBeVisible();
	await takeShots(page, 'payroll-unset');
	await page.getByRole('radio', { name: 'Lohn und Gehalt' }).click();
	await page.getByLabel(/Wage type/).fill('1000');
	await page.getByRole('button', { name: 'Save' }).click();
	const download = page.waitForEvent('download');
	await page.getByRole('button', { name: 'Create the file' }).click();
	expect(readFileSync(await (await download).path(), 'latin1')).toContain(
		'\r\n42;;;1000;;;7,75;;;;\r\n',
	);
	await expect(visibleText(page, /^Whole month$/)).toBeVisible();
	await takeShots(page, 'payroll');
});
