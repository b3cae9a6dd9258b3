import { TextsScreen } from '@/components/Texts/TextsScreen';

export default function TextsRoute() {
	return <TextsScreen />;
}
