import { type Input, type Output, ROLES, type Route } from '@sis/contract/route';
import type { ActorContext, RouteHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';

/**
 * Defines a write to the school's structure. It takes the lock that imports take, so its checks
 * hold until it commits, and it refreshes the route's topics on every open screen of the school.
 */
export function defineSetupHandler<R extends Route & { access: readonly ['admin'] }>(
  route: R,
  write: (input: Input<R>, context: ActorContext) => Promise<NoInfer<Output<R>>>,
): RouteHandler {
  async function handle(input: Input<R>, context: ActorContext): Promise<object> {
    await context.db.selectFrom('school').select('id').forNoKeyUpdate().execute();
    const output = await write(input, context);
    await publishRefetchHint(context, route.topics, { roles: ROLES });
    return output;
  }
  return { route, handle: handle as RouteHandler['handle'] };
}
