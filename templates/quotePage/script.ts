/**
 * Makes the total follow the ticks. The server calculates: the script sends the form as the
 * "recalculate" button would, and copies the parts marked `data-live` out of the answer.
 */
export const LIVE_TOTAL = `
const form = document.querySelector('form');
const button = document.getElementById('update');
const offline = document.getElementById('offline');
let latest = 0;
button.hidden = true;
async function refresh() {
	const turn = ++latest;
	const body = new URLSearchParams(new FormData(form));
	const text = await fetch(form.action, { method: 'POST', body })
		.then((answer) => (answer.status < 500 ? answer.text() : null))
		.catch(() => null);
	if (turn !== latest) return;
	offline.hidden = button.hidden = text !== null;
	if (text === null) return;
	const page = new DOMParser().parseFromString(text.slice(text.indexOf('<main')), 'text/html');
	if (!page.getElementById('update')) return location.assign(location.pathname);
	for (const part of document.querySelectorAll('[data-live]')) {
		part.replaceChildren(...page.getElementById(part.id).childNodes);
	}
}
form.addEventListener('change', ({ target }) => target.name.startsWith('line') && refresh());
addEventListener('pageshow', () => {
	const inputs = [...form.querySelectorAll('.line input')];
	if (inputs.some((input) => input.checked !== input.defaultChecked)) refresh();
});
`;
