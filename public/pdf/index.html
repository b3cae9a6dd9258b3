<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>PDF</title>
		<style>
			body {
				margin: 0;
			}
			canvas {
				display: block;
				width: 100%;
				margin-bottom: 8px;
				background: white;
			}
			p {
				padding: 16px;
				background: white;
				font-family: system-ui, sans-serif;
			}
		</style>
		<script type="module" src="/pdf/viewer.js"></script>
	</head>
	<body></body>
</html>
