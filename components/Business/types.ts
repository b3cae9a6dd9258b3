import type { businessInput } from '@/domain/business/schemas';
import type { FormControl } from '@/hooks/useZodForm';

export interface BusinessCardProps {
	control: FormControl<typeof businessInput>;
	/** The setup asks only for what a first invoice needs. */
	isSetup?: boolean;
}
