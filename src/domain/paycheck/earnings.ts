import { listPaydays } from '../dates/pay-dates';
import { roundCents, type Cents } from '../money/cents';
import { hasExtraHours, type ExtraHours } from '../pay/extra-hours';
import { calculateHourlyRate, resolvePremiumRates } from '../pay/hourly-rates';
import type { Position } from '../pay/position';
import { calculatePremiumPay, type AnnualCapContext } from '../pay/premium-pay';
import type { Salary } from '../pay/salary';
import type { EarningsLine, PremiumLine } from './lines';
import type { PaycheckContext } from './paycheck';

interface Earnings {
  lines: EarningsLine[];
  hourlyRate: Cents;
  gross: Cents;
  /** Gross pay without FLSA overtime. */
  cappedPay: Cents;
  retirementBasicPay: Cents;
  /** The annual rate with availability pay, which FEGLI insures. */
  insuredSalary: Cents;
}

function getAnnualCapContext({ profile, payday, year, yearToDate }: PaycheckContext): AnnualCapContext {
  const paydays = listPaydays(year, profile.payrollProvider);
  return {
    payDateCount: paydays.length,
    remainingPayDateCount: paydays.filter(({ payDate }) => payDate >= payday.payDate).length,
    yearToDatePay: yearToDate.cappedPay,
  };
}

export function calculateEarnings(
  context: PaycheckContext,
  position: Position,
  salary: Salary,
  extraHours: ExtraHours,
): Earnings {
  const rules = context.rules.pay;
  const { annualRate } = salary;
  const hourlyRate = calculateHourlyRate(rules, annualRate);
  const basicPay = roundCents(hourlyRate * rules.biweeklyHours);
  const lines: EarningsLine[] = [
    {
      id: 'basic_pay',
      kind: 'basic_pay',
      category: 'earnings',
      amount: basicPay,
      annualRate,
      annualHours: rules.annualHoursDivisor,
      hourlyRate,
      hours: rules.biweeklyHours,
    },
  ];
  if (!position.hasAvailabilityPay && !hasExtraHours(extraHours)) {
    return {
      lines,
      hourlyRate,
      gross: basicPay,
      cappedPay: basicPay,
      retirementBasicPay: basicPay,
      insuredSalary: annualRate,
    };
  }

  const rates = resolvePremiumRates(salary.scale.payTable, rules, position, salary);
  const annualContext = position.premiumCapBasis === 'annual' ? getAnnualCapContext(context) : undefined;
  const premiumPay = calculatePremiumPay(rates, extraHours, annualContext);
  const addLine = (kind: PremiumLine['kind'], amount: Cents, hours: number) => {
    if (amount !== 0) lines.push({ id: kind, kind, category: 'earnings', amount, hours, rates, premiumPay });
  };
  addLine('availability_pay', premiumPay.availabilityPay, rules.biweeklyHours);
  addLine('overtime', premiumPay.overtimePay, extraHours.overtime);
  addLine('night', premiumPay.nightPay, extraHours.night);
  addLine('sunday', premiumPay.sundayPay, extraHours.sunday);
  addLine('holiday', premiumPay.holidayPay, premiumPay.paidHolidayHours);
  addLine('premium_cap', (0 - premiumPay.forfeitedPay) as Cents, 0);

  const gross = (basicPay + premiumPay.payablePay) as Cents;
  const salaryWithAvailabilityPay = Math.min(
    annualRate * (1 + rules.availabilityPayRate),
    rates.capAnnualRate,
  );
  return {
    lines,
    hourlyRate,
    gross,
    cappedPay: (gross - (premiumPay.flsaOvertime?.amount ?? 0)) as Cents,
    retirementBasicPay: (basicPay + premiumPay.payableAvailabilityPay) as Cents,
    insuredSalary: position.hasAvailabilityPay
      ? roundCents(Math.max(annualRate, salaryWithAvailabilityPay))
      : annualRate,
  };
}
