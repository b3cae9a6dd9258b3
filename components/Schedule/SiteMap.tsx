import Constants from 'expo-constants';
import MapView, { Marker } from 'react-native-maps';

export interface SiteMapProps {
	lat: number;
	lng: number;
}

export function SiteMap({ lat, lng }: SiteMapProps) {
	if (!Constants.expoConfig?.extra?.hasMapsKey) return null;
	const coordinate = { latitude: lat, longitude: lng };
	return (
		<MapView
			liteMode
			toolbarEnabled={false}
			style={{ height: 200 }}
			region={{ ...coordinate, latitudeDelta: 0.01, longitudeDelta: 0.01 }}>
			<Marker coordinate={coordinate} />
		</MapView>
	);
}
