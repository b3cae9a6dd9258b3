/** The page's whole style sheet. It uses the device's fonts, so that nothing more is loaded. */
export const styleSheet = (accent: string) => `
:root { color-scheme: light dark; --brand: ${accent}; --accent: ${accent}; --on-accent: #fff;
	--page: #f3f1ec; --card: #fff; --ink: #23282b; --muted: #595f61; --line: #dfe1e2; --edge: #80878a; --danger: #b3140f }
@media screen and (prefers-color-scheme: dark) {
	:root { --accent: color-mix(in srgb, var(--brand) 35%, #fff); --on-accent: #15191c; --page: #15191c;
		--card: #22282c; --ink: #f1f0ec; --muted: #b4babd; --line: #394146; --danger: #fabfbf }
}
* { box-sizing: border-box }
html { scroll-padding-bottom: 5rem }
body { margin: 0; background: var(--page); color: var(--ink); font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
header { background: var(--brand); color: #fff; padding-bottom: 2.5rem }
header > div, main, footer { max-width: 46rem; margin: auto; padding: 1rem .75rem }
header > div { display: flex; gap: 1rem; align-items: center; justify-content: space-between; padding: 1.25rem 1rem; font-size: 1.125rem; font-weight: 700 }
header img { max-width: 40%; max-height: 3.5rem; padding: .375rem; border-radius: .5rem; background: #fff }
main { margin-top: -3.5rem }
footer { padding: 0 1rem 2rem; color: var(--muted); font-size: .8125rem }
section { margin-bottom: .75rem; padding: 1.25rem 1rem; border-radius: .875rem; background: var(--card); box-shadow: 0 1px 3px #0002 }
section > :first-child { margin-top: 0 }
section > :last-child { margin-bottom: 0 }
h1 { margin: 0; font-size: 1.5rem; line-height: 1.25 }
h2 { margin: 1.5rem 0 .25rem; color: var(--accent); font-size: 1.125rem }
p { margin: .75rem 0 }
.text { white-space: pre-line }
small, dt, .muted { color: var(--muted) }
small { display: block; font-size: .875rem }
dl { margin: .75rem 0 }
dl > div, .line, .bar { display: flex; gap: .75rem; justify-content: space-between }
dl > div { padding: .1875rem 0 }
dd { margin: 0; text-align: end }
data { font-variant-numeric: tabular-nums; white-space: nowrap }
.line { padding: .75rem 0; border-bottom: 1px solid var(--line) }
.line > span { flex: 1 }
.line.sum { border: 0; font-weight: 700 }
.tag { display: block; color: var(--accent); font-size: .8125rem }
label.line { margin: .5rem 0; padding: .75rem; border: 1px solid var(--edge); border-radius: .625rem; cursor: pointer }
label.line:has(:checked) { border-color: var(--accent); box-shadow: 0 0 0 1px var(--accent); background: color-mix(in srgb, var(--accent) 7%, var(--card)) }
label.line input { flex: none; width: 1.375rem; height: 1.375rem; margin: 0; accent-color: var(--accent) }
dl > .grand { margin-top: .5rem; padding-top: .75rem; border-top: 2px solid var(--accent); font-size: 1.125rem; font-weight: 700 }
.grand dt, .grand dd, a { color: var(--accent) }
.bar { position: sticky; bottom: .5rem; align-items: center; margin-top: .75rem; padding: .75rem 1rem; border-radius: .75rem; background: var(--accent); color: var(--on-accent); font-weight: 700; box-shadow: 0 2px 10px #0004 }
.bar data { font-size: 1.25rem }
.field { display: block; margin: 1rem 0; font-weight: 700 }
.field input, button, .button { display: block; width: 100%; min-height: 3rem; padding: .6875rem 1rem; border: 1px solid var(--edge); border-radius: .625rem; background: none; color: inherit; font: inherit }
.field input { margin-top: .25rem; font-weight: 400 }
button, .button { margin: .75rem 0; color: var(--accent); font-weight: 700; text-align: center; text-decoration: none; cursor: pointer }
button.main { border-color: var(--accent); background: var(--accent); color: var(--on-accent) }
button:active, .button:active { filter: brightness(.85) }
summary { padding: .75rem 0; font-weight: 700; cursor: pointer }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px }
.problem { color: var(--danger); font-weight: 700 }
[hidden] { display: none }
@media (min-width: 40rem) { section { padding: 2rem } h1 { font-size: 2rem } }
@media print { button, .button, .bar { display: none } }
`;
