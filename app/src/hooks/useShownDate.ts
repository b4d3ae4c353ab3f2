import { useZone } from '@components/schedule/useZone';
import { daySchema } from '@ecm/core/schedule';

/** The date in a route's params, or today where it is missing or a link has garbled it. */
export function useShownDate(param: string | undefined): string {
  const { today } = useZone();
  return daySchema.safeParse(param).data ?? today;
}
