<!doctype html>
<html lang="de">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
		<meta name="theme-color" content="#F3EDE2" />
		<title>Freelancer Office</title>
		<link rel="manifest" href="/manifest.json" />
		<link rel="icon" href="/icons/192.png" />
		<link rel="apple-touch-icon" href="/icons/192.png" />
		<link rel="stylesheet" href="/generated/fonts.css" />
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				overflow: hidden;
				background: #f3ede2;
			}
			@media (prefers-color-scheme: dark) {
				body {
					background: #0d3b66;
				}
			}
			#root {
				display: flex;
			}
			body .font-sans {
				font-family: NotoSans, system-ui, sans-serif;
			}
			body :focus-visible {
				outline: 2px solid var(--action);
				outline-offset: 1px;
				scroll-margin: 120px;
			}
			body [role='searchbox'] {
				outline: none;
			}
			body div:has(> [role='searchbox']:focus) {
				outline: 2px solid var(--action);
			}
			body .font-sans:placeholder-shown,
			body .font-sans::placeholder {
				color: var(--muted);
			}
			body [dir='rtl'] :placeholder-shown {
				direction: rtl;
			}
		</style>
	</head>
	<body>
		<noscript
			>Freelancer Office benötigt JavaScript. / Freelancer Office needs JavaScript.</noscript
		>
		<div id="root"></div>
	</body>
</html>
