export interface Option<Value> {
	value: Value;
	label: string;
}

/** One choice among a few; `label` names the group for screen readers. */
export interface ChoiceProps<Value> {
	label: string;
	options: readonly Option<Value>[];
	value: Value | null | undefined;
	onChange: (value: Value) => void;
}
