import { berlinDay } from '@/domain/days';

/** Today in Germany, as the server counts it. */
export const useToday = () => berlinDay(new Date());
