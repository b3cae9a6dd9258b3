import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { camtOf, mt940Of, OWN_IBAN } from './statements';

export const LOGIN = {
	url: 'https://fints.bank.test/',
	bankCode: '37040044',
	userId: 'maler',
	pin: 'geheim-77',
};
export const TAN = '424242';

/** Given as the answer of the made-up name look-up. Nothing connects to it. */
export const PUBLIC_ADDRESS = '93.184.215.14';

const CAMT = 'urn?:iso?:std?:iso?:20022?:tech?:xsd?:camt.052.001.08';
const BANK = `280:${LOGIN.bankCode}`;
const APP = '921:2:app:Decoupled::App-Freigabe:::Freigabe:2048:N:1:N:0:0:N:J:00:0:N::3:2:2:J:J';
const CHIP = '910:2:chip:HHD:1.4:chipTAN:6:1:TAN:2048:N:1:N:0:0:N:J:00:0:N::::::';

const binary = (bytes) => `@${bytes.length}@${bytes}`;
const toDay = (digits) => digits.replace(/(....)(..)(..)/, '$1-$2-$3');

function parameters({ order, ownAddress }) {
	return [
		`HIBPA:3+1+${BANK}+Testbank+1+1+300`,
		...(ownAddress ? [`HIKOM:4+${BANK}+1+3:${ownAddress}`] : []),
		`HIPINS:1+1+1+0+5:20:6:Name:Name:${order}:J`,
		`HITANS:7+1+1+0+N:N:0:${APP}:${CHIP}`,
		order === 'HKCAZ' ? `HICAZS:1+1+1+0+450:N:N:${CAMT}` : 'HIKAZS:7+1+1+0+450:N:N',
		'HISYN:4+system-1',
	];
}

function accounts({ order, ibans }) {
	const account = (iban) =>
		`HIUPD:6+${iban.slice(12)}::${BANK}+${iban}+maler+1+EUR+Maler++Giro++${order}:1`;
	return ['HIUPA:4+maler+1+0', ...ibans.map(account)];
}

/** One page of the bookings that the order asks for. */
function page(bank, order) {
	const [, from, to, mark] = /\+N\+(\d{8})\+(\d{8})(?:\+\+(\d+))?/.exec(order);
	const all = bank.bookings.filter(({ date }) => date >= toDay(from) && date <= toDay(to));
	const [start, end] = [Number(mark ?? 0), Number(mark ?? 0) + bank.pageSize];
	if (all.length === 0) return ['HIRMS:2+3010::Keine Umsaetze'];
	const some = all.slice(start, end);
	const xml = Buffer.from(bank.garble(camtOf(some))).toString('latin1');
	return [
		end < all.length ? `HIRMS:2+3040::Weitere Umsaetze:${end}` : 'HIRMS:2+0020::Ausgefuehrt',
		bank.order === 'HKCAZ'
			? `HICAZ:1+${OWN_IBAN}+${CAMT}+${binary(xml)}`
			: `HIKAZ:7+${binary(bank.garble(mt940Of(some)))}`,
	];
}

function answer(bank, request) {
	const order = new RegExp(`${bank.order}:\\d+:\\d+\\+[^']*`).exec(request)?.[0];
	const isApp = /HNSHK:[^+]*\+[^+]*\+921/.test(request);
	if (!request.includes(`++${LOGIN.pin}`)) {
		return ['HIRMG:2+9050::Fehler+9800::Dialog abgebrochen', 'HIRMS:2+9942::PIN falsch'];
	}
	if (request.includes('HKEND:')) return ['HIRMG:2+0100::Dialog beendet'];
	if (request.includes('HKVVB:')) {
		const methods = `HIRMS:2+3920::Verfahren:${bank.methods.join(':')}`;
		const known = request.includes('HKTAN:') ? accounts(bank) : [];
		return ['HIRMG:2+0010::OK', methods, ...parameters(bank), ...known];
	}
	if (order) {
		bank.orders.push(order);
		if (!bank.needsTan) return page(bank, order);
		const challenge = isApp ? 'Bitte in der App freigeben' : 'Startcode <b>8812</b>';
		return [
			`HIRMS:2+0030::Freigabe noetig${isApp ? '+3955::App' : ''}`,
			`HITAN:7+4++ref-1+${challenge}`,
		];
	}
	if (isApp && !bank.isApproved) return ['HIRMS:2+3956::Ausstehend', 'HITAN:7+S++ref-1'];
	if (!isApp && !request.includes(`:${TAN}'`)) return ['HIRMS:2+9941::TAN falsch'];
	return ['HITAN:7+2++ref-1', ...page(bank, bank.orders.at(-1))];
}

function message(segments) {
	const numbered = [...segments, 'HNHBS:1+1'].map(
		(segment, index) => `${segment.replace(':', `:${index + 2}:`)}'`,
	);
	const head = (length) => `HNHBK:1:3+${String(length).padStart(12, '0')}+300+dialog+1+dialog:1'`;
	const body = numbered.join('');
	return head(head(0).length + body.length) + body;
}

/**
 * A FinTS bank on loopback, made from the protocol as lib-fints reads it. Its `network` sends every
 * request here, whatever the address, and notes where it was meant to go.
 */
export async function startLoopbackBank(settings = {}) {
	const bank = {
		bookings: [],
		methods: [910],
		ibans: [OWN_IBAN],
		order: 'HKCAZ',
		needsTan: false,
		isApproved: false,
		pageSize: 100,
		garble: (statement) => statement,
		redirectTo: undefined,
		hosts: { 'fints.bank.test': [PUBLIC_ADDRESS] },
		orders: [],
		sentTo: [],
		...settings,
	};
	const server = createServer(async (request, response) => {
		const received = Buffer.from(await text(request), 'base64').toString('latin1');
		if (bank.redirectTo && request.url === '/')
			response.writeHead(307, { Location: bank.redirectTo });
		response.end(Buffer.from(message(answer(bank, received)), 'latin1').toString('base64'));
	}).listen(0, '127.0.0.1');
	await once(server, 'listening');
	const network = {
		resolve: async (host) => bank.hosts[host] ?? Promise.reject(new Error('Unknown host')),
		async send({ url }, body) {
			bank.sentTo.push(url.href);
			const local = `http://127.0.0.1:${server.address()['port']}${url.pathname}`;
			const reply = await fetch(local, { method: 'POST', body, redirect: 'manual' });
			const location = reply.headers.get('Location') ?? undefined;
			return { status: reply.status, location, body: await reply.text() };
		},
	};
	return Object.assign(bank, { network, stop: () => server.close().closeAllConnections() });
}
