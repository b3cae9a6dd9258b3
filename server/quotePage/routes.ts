import { type Context, Hono } from 'hono';
import { compress } from 'hono/compress';
import { createMiddleware } from 'hono/factory';
import { NONCE, secureHeaders } from 'hono/secure-headers';

import { readFile } from '@/server/files/files';
import type { ApiEnv } from '@/server/http/access';
import { download } from '@/server/http/download';
import { issuedLetter } from '@/server/sales/docs';
import { answerTo } from '@/server/sales/orders';
import { quoteByLink } from '@/server/sales/quoteAnswers';
import { quotePage } from '@/templates/quotePage';
import { unknownLinkPage } from '@/templates/quotePage/frame';
import { withdrawalPage } from '@/templates/quotePage/withdrawal';

import { answerQuote, withdraw } from './answers';
import { pageOf, type Visit } from './visit';

interface PageEnv {
	Variables: ApiEnv['Variables'] & { visit: Visit; form: URLSearchParams };
}

const pageHeaders = secureHeaders({
	xFrameOptions: 'DENY',
	contentSecurityPolicy: {
		defaultSrc: ["'none'"],
		styleSrc: [NONCE],
		scriptSrc: [NONCE],
		imgSrc: ["'self'"],
		connectSrc: ["'self'"],
		formAction: ["'self'"],
		baseUri: ["'none'"],
		frameAncestors: ["'none'"],
	},
});

const unknownLink = (c: Context<PageEnv>) =>
	c.html(unknownLinkPage(c.var.secureHeadersNonce ?? ''), 404);

/** The token is the customer's only credential. The form is read first, so that the quote is fresh. */
const followLink = createMiddleware<PageEnv>(async (c, next) => {
	c.header('Cache-Control', 'no-store');
	c.header('X-Robots-Tag', 'noindex');
	c.set('form', new URLSearchParams(await c.req.text()));
	const token = c.req.param('token') ?? '';
	const found = quoteByLink(c.var.services, token);
	if (!found) return unknownLink(c);
	c.set('visit', { ...found, path: `/q/${token}`, nonce: c.var.secureHeadersNonce ?? '' });
	await next();
});

const sendFile = (c: Context<PageEnv>, fileKey: string | null | undefined) =>
	fileKey ? download(c, readFile(c.var.visit.scope, fileKey)) : unknownLink(c);

/** The empty fragment drops the form's `#answer`, so that the outcome at the top is seen. */
const showOutcome = (c: Context<PageEnv>) => c.redirect(`${c.var.visit.path}#`, 303);

/** The customer's page, at `/q/<token>`. No GET changes anything. */
export const quotePageRoutes = new Hono<PageEnv>()
	.use(pageHeaders, compress())
	.use('/:token/*', followLink)
	.get('/:token', (c) => c.html(quotePage(pageOf(c.var.visit))))
	.post('/:token', async (c) => {
		const page = await answerQuote(c.var.visit, c.var.form);
		return page ? c.html(quotePage(page), page.problem ? 422 : 200) : showOutcome(c);
	})
	.get('/:token/withdraw', (c) => {
		const page = pageOf(c.var.visit);
		const typed = { name: page.answer?.name ?? '', email: page.answer?.mailedTo ?? '' };
		return page.canWithdraw ? c.html(withdrawalPage({ ...page, typed })) : showOutcome(c);
	})
	.post('/:token/withdraw', async (c) => {
		const page = await withdraw(c.var.visit, c.var.form);
		return page ? c.html(withdrawalPage(page), 422) : showOutcome(c);
	})
	.get('/:token/pdf', (c) => sendFile(c, c.var.visit.quote.pdfKey))
	.get('/:token/confirmation', (c) =>
		sendFile(c, answerTo(c.var.visit.scope, c.var.visit.quote)?.confirmationKey),
	)
	.get('/:token/logo', (c) =>
		sendFile(c, issuedLetter(c.var.visit.scope, c.var.visit.quote).seller.logoKey),
	)
	.all('*', unknownLink);
