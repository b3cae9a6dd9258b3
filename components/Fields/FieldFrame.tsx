import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

export interface FrameProps {
	label: string;
	/** For a table cell: only screen readers get the label. */
	isLabelHidden?: boolean;
	hint?: string;
	error?: string;
	isDisabled?: boolean;
	className?: string;
}

export const inputLook = ({ error, isDisabled }: Pick<FrameProps, 'error' | 'isDisabled'>) =>
	`min-h-12 w-full rounded-md border px-3 font-sans text-base text-ink ${error ? 'border-danger' : 'border-outline'} ${isDisabled ? 'border-dashed bg-transparent' : 'bg-surface'}`;

/** The label above an input, and its error or hint beneath. */
export function FieldFrame({
	label,
	isLabelHidden,
	hint,
	error,
	className = '',
	children,
}: FrameProps & { children: ReactNode }) {
	return (
		<View className={`gap-1 ${className}`}>
			{!isLabelHidden && (
				<Text variant='label' tone={error ? 'danger' : 'ink'}>
					{label}
				</Text>
			)}
			{children}
			{!!error && (
				<Text variant='caption' tone='danger' role='alert'>
					{error}
				</Text>
			)}
			{!!hint && (
				<Text variant='caption' tone='muted'>
					{hint}
				</Text>
			)}
		</View>
	);
}
