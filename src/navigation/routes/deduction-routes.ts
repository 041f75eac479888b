import type { DeductionSection } from '@/components/paycheck';
import type { DatedExtraHours } from '@/domain/paycheck/paycheck-sequence';
import type { Job } from '@/domain/profile/profile';
import { DeductionsScreen } from '@/features/deductions/screens/deductions-screen';
import { PayYearScreen } from '@/features/pay-year/screens/pay-year-screen';

import type { RouteDefinitions } from '../route-definition';

export type DeductionRouteParams = {
  Deductions: { section?: DeductionSection } | undefined;
  /** Without a job, the profile's own year. */
  PayYear: { year?: number; job?: Job; extraHours?: DatedExtraHours } | undefined;
};

export const deductionRoutes: RouteDefinitions<DeductionRouteParams> = {
  Deductions: { getScreen: () => DeductionsScreen, path: 'deductions' },
  PayYear: { getScreen: () => PayYearScreen, path: 'pay-year' },
};
