import type { LocalTaxGap } from '@/domain/tax/local-tax-gaps';
import type { TaxLocation } from '@/domain/tax/tax-location';

/** What is missing from the estimate, and what to do about it. */
export function describeLocalTaxGap({ code, side, stateCode }: LocalTaxGap, location: TaxLocation) {
  const verb = side === 'home' ? 'live' : 'work';
  const townName = (side === 'home' ? location.homeTown : location.workTown)?.name;
  switch (code) {
    case 'county_required':
      return {
        title: 'County tax is missing',
        message: `Every ${stateCode === 'MD' ? 'Maryland' : 'Indiana'} county has an income tax. Choose the county where you ${verb}.`,
      };
    case 'unlisted_ohio_town':
      return {
        title: `Does ${townName ?? `the town where you ${verb}`} have an income tax?`,
        message: 'Most Ohio cities and villages do, and not all are listed. Choose yours, or type its rate.',
      };
    case 'pennsylvania_municipality_required':
      return {
        title: 'Local tax is missing',
        message: `Pennsylvania’s rate depends on the exact township or borough and its school district. Choose the one where you ${verb}.`,
      };
    case 'unknown_jurisdiction':
      return {
        title: 'A saved local tax is no longer listed',
        message: `The current tables don’t have the place you chose for where you ${verb}. Choose it again, or type its rate.`,
      };
  }
}
