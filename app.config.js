/** react-native-maps crashes without a Google Maps key, so the app mounts it only with one. */
module.exports = ({ config }) => {
	const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
	if (!androidGoogleMapsApiKey) return config;
	return {
		...config,
		plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
		extra: { ...config.extra, hasMapsKey: true },
	};
};
