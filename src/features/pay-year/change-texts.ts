import type { NetChange, NetChangeReason } from '@/domain/paycheck/net-changes';
import type { Paycheck } from '@/domain/paycheck/paycheck';

function describeReason(reason: NetChangeReason, { position, years, tsp }: Paycheck): string {
  const descriptions: Record<NetChangeReason, string> = {
    promotion: `GS-${position.grade} pay starts`,
    step_increase: `Step ${position.step} pay starts`,
    new_pay_table: `${years.payTable} pay rates start`,
    extra_hours: 'Extra hours are paid',
    extra_hours_end: 'Back to regular hours',
    premium_cap: 'The premium pay cap applies',
    social_security_reached: 'Social Security reaches its yearly limit',
    social_security_stops: 'Social Security stops',
    additional_medicare: 'Additional Medicare tax applies',
    tsp_limit_reached: 'TSP reaches its yearly limit',
    tsp_stops: 'TSP contributions stop',
    roth_catch_up: tsp.traditional > 0 ? 'Roth catch-up starts' : 'All TSP is now Roth catch-up',
    tsp_election: 'Your current TSP election starts',
    account_limit: 'An FSA or HSA is at its yearly limit',
    fehb_premium: 'The new health premium starts',
    fegli_age_band: 'FEGLI moves to your next age band',
    state_deduction_used: 'The state’s retirement deduction runs out',
    local_rate: 'A local tax rate changes',
    local_wage_cap: 'A local tax is at its wage cap',
  };
  return descriptions[reason];
}

/** "Social Security stops · TSP contributions stop" */
export function describeChange(change: NetChange, paycheck: Paycheck): string {
  return change.reasons.map((reason) => describeReason(reason, paycheck)).join(' · ');
}
