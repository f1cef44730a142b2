import { declareRouteTests } from './route-suite.ts';

await declareRouteTests({
  includesRoute: ({ method }) => method !== 'GET' && method !== 'POST',
  minAcceptedShare: 0.7,
});
