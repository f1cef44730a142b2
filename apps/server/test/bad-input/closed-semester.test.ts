import { declareRouteTests } from './route-suite.ts';

await declareRouteTests({
  includesRoute: ({ path }) => /report-card|monthly-absence/.test(path),
  minAcceptedShare: 0.6,
  country: 'SK',
  isSemesterClosed: true,
});
