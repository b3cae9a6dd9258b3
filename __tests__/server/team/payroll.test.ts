import { pagesOf } from '@/__tests__/support/printed';
import { at, hours, openTeam } from '@/__tests__/support/team';

const month = '2027-03';
const crlf = (...lines) => `${lines.join('\r\n')}\r\n`;

/**
 * Anna: 6:00 of a night from February less 30 of its 40 minutes' break, 8:45 less 0:30, the short
 * night's 7:00, and 2:00 before April: 330 + 495 + 420 + 120 = 1,365 minutes = 22.75 hours.
 * Bora: 20 + 20 + 20 + 50 = 110 minutes = 1.83 hours; rounded one by one they would be 1.82.
 */
async function openMarch(program) {
	const team = await openTeam({ today: '2027-04-02' });
	const { office, anna, bora, clerk } = team;
	await office.put('/adviser', { consultantNo: '1001', clientNo: '1', chart: '03' });
	await office.put('/payroll/settings', {
		program,
		wageType: program === 'lodas' ? '100' : '1000',
	});
	await office.patch(`/members/${anna.id}`, { personnelNo: '42' });
	await office.patch(`/members/${bora.id}`, { personnelNo: '00007', wageType: '210' });
	await office.patch(`/members/${clerk.id}`, { personnelNo: '3', isSalaried: true });
	for (const [who, entry] of [
		[anna, { start: at('2027-02-28 22:00'), end: at('2027-03-01 06:00'), breakMin: 40 }],
		[anna, hours('2027-03-02', '07:00', '15:45', { breakMin: 30, notes: '#panic() Tür' })],
		[anna, { start: '2027-03-27T22:00:00+01:00', end: '2027-03-28T06:00:00+02:00' }],
		[anna, { start: '2027-03-31T22:00:00+02:00', end: '2027-04-01T02:00:00+02:00' }],
		[bora, hours('2027-03-03', '08:00', '08:20')],
		[bora, hours('2027-03-04', '08:00', '08:20')],
		[bora, hours('2027-03-05', '08:00', '08:20')],
		[bora, hours('2027-03-06', '08:00', '08:50')],
		[clerk, hours('2027-03-02', '08:00', '16:00')],
		[office, hours('2027-03-02', '08:00', '16:00')],
	]) {
		await who.post('/time-entries', entry);
	}
	async function exportFile(more = {}) {
		const { fileKey } = await office.post('/payroll/exports', { month, ...more });
		return (await office.get(`/files/${fileKey}`)).toString('latin1');
	}
	return { ...team, exportFile };
}

describe('payroll input', () => {
	it('for LODAS', async () => {
		expect(await (await openMarch('lodas')).exportFile()).toBe(
			crlf(
				'[Allgemein]',
				'Ziel=LODAS',
				'Version_SST=1.0',
				'BeraterNr=1001',
				'MandantenNr=1',
				'Datumsformat=TT.MM.JJJJ',
				'Feldtrennzeichen=;',
				'Zahlenkomma=,',
				'[Satzbeschreibung]',
				'1;u_lod_bwd_buchung_standard;abrechnung_zeitraum#bwd;pnr#bwd;bs_nr#bwd;bs_wert_butab#bwd;la_eigene#bwd;',
				'[Bewegungsdaten]',
				'1;01.03.2027;7;1;1,83;210;',
				'1;01.03.2027;42;1;22,75;100;',
			),
		);
	});

	it('for Lohn und Gehalt, with its format description in Windows-1252', async () => {
		const { office, exportFile } = await openMarch('lohnUndGehalt');
		expect(await exportFile()).toBe(
			crlf('1001;1;03/2027', '7;;;210;;;1,83;;;;', '42;;;1000;;;22,75;;;;'),
		);
		const ini = (await office.get('/payroll/ini')).toString('latin1');
		expect(ini).toContain(crlf('[Allgemein]', 'Feldanzahl = 11', 'Feldtrennzeichen = Strichpunkt'));
		expect(ini).toContain('Feld3 = Ausfallschl\xfcssel\r\n');
		expect(ini).toContain('Feld7 = Wert\r\n');
	});

	it('sends a month again only as differences, unless told to start anew', async () => {
		const { office, anna, bora, exportFile } = await openMarch('lohnUndGehalt');
		await exportFile();
		expect((await office.refusal('POST', '/payroll/exports', { month })).code).toBe('noNewHours');
		await anna.post('/time-entries', hours('2027-03-10', '08:00', '09:30'));
		await office.patch(`/members/${bora.id}`, { personnelNo: '8' });
		expect(await exportFile()).toBe(
			crlf('1001;1;03/2027', '7;;;210;;;-1,83;;;;', '8;;;210;;;1,83;;;;', '42;;;1000;;;1,50;;;;'),
		);
		expect(await exportFile({ isRestart: true })).toBe(
			crlf('1001;1;03/2027', '8;;;210;;;1,83;;;;', '42;;;1000;;;24,25;;;;'),
		);
		expect((await office.get(`/payroll?month=${month}`)).hasNews).toBe(false);
	});

	it('pays the hours of someone who has left, and keeps the file from office staff', async () => {
		const { office, anna, clerk } = await openMarch('lodas');
		await office.patch(`/members/${anna.id}`, { active: false });
		const { fileKey } = await office.post('/payroll/exports', { month });
		expect((await office.get(`/files/${fileKey}`)).toString()).toContain(';42;1;22,75;');
		expect((await clerk.refusal('GET', `/files/${fileKey}`)).status).toBe(404);
	});

	it('names all that is missing, and guesses nothing', async () => {
		const { office, anna, bora } = await openTeam();
		await anna.post('/time-entries', hours('2027-03-01', '06:00', '07:00'));
		await bora.post('/time-entries', { start: at('2027-03-01 07:00') });
		expect((await office.refusal('POST', '/payroll/exports', { month })).errors).toMatchObject([
			{ field: 'consultantNo' },
			{ field: 'wageType' },
			{ code: 'needsPersonnelNo', message: expect.stringContaining('Anna') },
			{ code: 'clockRunning', message: expect.stringContaining('Bora') },
		]);
	});

	it('has a timesheet with a page for each person', async () => {
		const { office } = await openMarch('lodas');
		const pdf = await office.get(`/payroll/timesheet?month=${month}`);
		const text = pagesOf(pdf);
		expect(text).toHaveLength(4);
		const page = text.find((one) => one.includes('Anna'));
		expect(page).toContain('01.03. 00:00 06:00 0:30 5:30');
		expect(page).toContain('02.03. 07:00 15:45 0:30 8:15 02.04.2027 #panic() Tür');
		expect(page).toContain('28.03. 00:00 06:00 0:00 5:00');
		expect(page).toContain('31.03. 22:00 24:00 0:00 2:00');
		expect(page).toContain('Summe 1:00 22:45');
	});
});
