import type { Input, Output, Route } from '@sis/contract/route';
import { formatDateParams } from '../../i18n/date-params.ts';
import { useFormatters } from '../../i18n/format.ts';
import type { RequestFailure } from '../../session/http-client.ts';
import { useMutation } from '../../sync/use-mutation.ts';

/** Returns the `mutate` of `route`, with the dates in a refusal formatted for display. */
export function useDatedMutation<R extends Route>(
  route: R,
): (input: Input<R>) => Promise<Output<R>> {
  const { formatDate } = useFormatters();
  const { mutate } = useMutation(route);
  return (input) =>
    mutate(input).catch((failure: RequestFailure) =>
      Promise.reject({ ...failure, params: formatDateParams(failure.params ?? {}, formatDate) }),
    );
}
