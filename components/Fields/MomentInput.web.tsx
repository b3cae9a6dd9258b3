import { FieldFrame, inputLook } from './FieldFrame';
import type { MomentInputProps } from './MomentInput';

export function MomentInput({ mode, value, onChange, ...frame }: MomentInputProps) {
	return (
		<FieldFrame {...frame}>
			<input
				type={mode}
				aria-label={frame.label}
				aria-invalid={!!frame.error}
				disabled={frame.isDisabled}
				max={mode === 'date' ? '2099-12-31' : undefined}
				value={value ?? ''}
				onChange={({ target }) => onChange(target.value || null)}
				className={`min-w-0 ${inputLook(frame)}`}
			/>
		</FieldFrame>
	);
}
