import { formatCount, formatDollars, formatMoney, formatNumber, formatRate } from '@/components/format';
import type { Cents } from '@/domain/money/cents';
import type { BasicPayLine, EarningsLine, PremiumLine } from '@/domain/paycheck/lines';

import { createMoneyRow, createResultRow, type Arithmetic } from './explanation';

const EDIT_HOURS = { label: 'Edit extra hours', target: 'hours' } as const;

function createHoursRow(line: EarningsLine) {
  return createResultRow(`× ${formatCount(line.hours, 'hour')}`, line.amount);
}

function explainBasicPay(line: BasicPayLine): Arithmetic {
  return {
    rows: [
      { label: 'Salary', value: formatDollars(line.annualRate) },
      createMoneyRow(`÷ ${formatNumber(line.annualHours)} hours a year`, line.hourlyRate),
      createHoursRow(line),
    ],
    notes: [
      'Payroll rounds the hourly rate to the cent first, so 26 paychecks add up to a little less than your salary.',
    ],
    source: '5 U.S.C. 5504(b)',
    edit: { label: 'Edit position', target: 'position' },
  };
}

function explainOvertime(line: PremiumLine): Arithmetic {
  const { hourlyRate, title5Overtime } = line.rates;
  const flsa = line.premiumPay.flsaOvertime;
  if (flsa) {
    return {
      rows: [
        createMoneyRow('Straight-time pay and premiums', flsa.totalRemuneration),
        createMoneyRow(`÷ ${formatCount(flsa.totalHours, 'hour')}, your regular rate`, flsa.regularRate),
        createMoneyRow('Half of the regular rate', flsa.halfTimeRate),
        createMoneyRow('Plus your hourly rate', hourlyRate),
        createHoursRow(line),
      ],
      notes: ['You are FLSA non-exempt, so no overtime cap applies.'],
      source: '5 CFR 551.512',
      edit: EDIT_HOURS,
    };
  }
  const { isCapped, uncappedRate, thresholdRate, rate } = title5Overtime;
  return {
    rows: [
      createMoneyRow('Your hourly rate', hourlyRate),
      createMoneyRow('Time and a half', uncappedRate),
      isCapped && createMoneyRow('Cap: 1.5 × GS-10 step 1', thresholdRate),
      isCapped && createMoneyRow('Capped rate you are paid', rate),
      createHoursRow(line),
    ],
    notes: [
      isCapped &&
        'For FLSA-exempt employees, overtime is capped at time and a half of GS-10 step 1, but never falls below your own hourly rate. Block 35 of your SF-50 shows your FLSA status.',
    ],
    source: '5 U.S.C. 5542(a)',
    edit: EDIT_HOURS,
  };
}

function createPremiumRows(line: PremiumLine, fraction: number, rate: Cents): Arithmetic['rows'] {
  return [
    createMoneyRow('Your hourly rate', line.rates.hourlyRate),
    createMoneyRow(`× ${formatRate(fraction)}`, rate),
    createHoursRow(line),
  ];
}

function explainPremiumCap({ rates, premiumPay, amount }: PremiumLine): Arithmetic {
  const isAnnual = premiumPay.capBasis === 'annual';
  return {
    rows: [
      createMoneyRow(isAnnual ? 'Cap for the year' : 'Cap for a pay period', premiumPay.cap),
      createMoneyRow(isAnnual ? 'Room left this year' : 'Room above your basic pay', premiumPay.capRoom),
      createMoneyRow('Premium pay earned', premiumPay.cappedPremiumPay),
      createResultRow('Not paid', amount),
    ],
    notes: [
      `Basic and premium pay together stop at the pay of a ${formatDollars(rates.capAnnualRate)} salary: GS-15 step 10 where you work, or Executive Level V if higher. The ${formatMoney(premiumPay.forfeitedPay)} over it is not paid later.`,
    ],
    source: '5 U.S.C. 5547',
    edit: EDIT_HOURS,
  };
}

export function explainEarnings(line: EarningsLine): Arithmetic {
  if (line.kind === 'basic_pay') return explainBasicPay(line);
  const { rules, nightRate, sundayRate, holidayRate, availabilityRate } = line.rates;
  switch (line.kind) {
    case 'overtime':
      return explainOvertime(line);
    case 'premium_cap':
      return explainPremiumCap(line);
    case 'night':
      return {
        rows: createPremiumRows(line, rules.nightDifferentialRate, nightRate),
        notes: ['Paid on top of basic pay for scheduled hours between 6 p.m. and 6 a.m.'],
        source: '5 U.S.C. 5545(a)',
        edit: EDIT_HOURS,
      };
    case 'sunday':
      return {
        rows: createPremiumRows(line, rules.sundayPremiumRate, sundayRate),
        notes: ['Paid on top of basic pay for a regular shift that falls partly or wholly on Sunday.'],
        source: '5 U.S.C. 5546(a)',
        edit: EDIT_HOURS,
      };
    case 'holiday':
      return {
        rows: createPremiumRows(line, rules.holidayPremiumRate, holidayRate),
        notes: [
          `Paid on top of basic pay for working a holiday, for at least ${rules.holidayMinimumHours} hours.`,
        ],
        source: '5 U.S.C. 5546(b)',
        edit: EDIT_HOURS,
      };
    case 'availability_pay':
      return {
        rows: createPremiumRows(line, rules.availabilityPayRate, availabilityRate),
        notes: ['Availability pay (LEAP) counts toward your pension, TSP and life insurance.'],
        source: '5 U.S.C. 5545a',
        edit: { label: 'Edit position', target: 'position' },
      };
  }
}
