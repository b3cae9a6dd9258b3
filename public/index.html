<!doctype html>
<html lang="de">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
		<title>Freelancer Office</title>
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				overflow: hidden;
			}
			#root {
				display: flex;
			}
			#root .font-sans,
			body .font-sans {
				font-family: NotoSans, system-ui, sans-serif;
			}
			body :focus-visible {
				outline: 2px solid var(--action);
				outline-offset: 1px;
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
