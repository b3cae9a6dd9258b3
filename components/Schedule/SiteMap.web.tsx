/** react-native-maps does not run in a browser, where the address and its link stand alone. */
export function SiteMap() {
	return null;
}
