import { type Href, Link } from 'expo-router';
import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
	onPress?: () => unknown;
	/** Makes it a link, which a browser can also open in a new tab. */
	href?: Href;
}

/** Whatever can be pressed: it has a role, and shows the press. */
export function Touchable({ href, onPress, className = '', ...props }: TouchableProps) {
	const look = `${props.disabled ? 'opacity-50' : 'active:opacity-60'} ${className}`;
	if (!href || props.disabled) {
		return <Pressable role='button' className={look} onPress={() => onPress?.()} {...props} />;
	}
	return (
		<Link href={href} asChild onPress={() => onPress?.()}>
			<Pressable role='link' className={look} {...props} />
		</Link>
	);
}
