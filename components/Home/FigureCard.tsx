import { Card } from '@/components/Card';
import { Figure, type FigureProps } from '@/components/Figure';
import { Text } from '@/components/Text';

interface FigureCardProps extends FigureProps {
	note: string;
	href: string;
}

export function FigureCard({ note, href, ...figure }: FigureCardProps) {
	return (
		<Card href={href} isAlert={figure.tone === 'danger'} className='min-w-[150px] grow'>
			<Figure {...figure} />
			<Text variant='caption' tone='muted' className='-mt-2'>
				{note}
			</Text>
		</Card>
	);
}
