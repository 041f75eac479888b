// Synthetic statements. Each shows the `arlington` sample's paycheck for the period ending 2026-10-03, with $25 of
// extra federal withholding. The person, address and account are placeholders.
import { createParagraph, createTable, type Page } from './layout';

const DFAS_PAIR_WIDTHS = [100, 36, -62, -76, 100, 36, -62, -76];

export const DFAS_PAGES: Page[] = [
  [
    createParagraph('DEPARTMENT OF DEFENSE', 'CIVILIAN LEAVE AND EARNINGS STATEMENT'),
    createTable(
      [100, 80, 130, 120, 110],
      '1. Pay Period End; 2. Pay Date; 3. Name; 4. Pay Plan/Grade/Step; 5. Hourly/Daily Rate',
      '10/03/26; 10/09/26; PLACEHOLDER PAT Q; GS 12 04; 53.98',
    ),
    createTable(
      [130, 220, 180],
      '8. Soc Sec No; 14. Financial Institution - Net Pay; 19. Cumulative Retirement',
      '***-**-0000; EXAMPLE BANK 000111222; FERS: 31,204.55',
    ),
    createTable(
      [130, -70, -80, 60, 120],
      '21.; Current; Year to Date; ; 22. TSP DATA',
      'GROSS PAY; 4318.40; 90686.40; ; 5%',
      'TAXABLE WAGES; 3974.89; 83472.69',
      'NONTAXABLE WAGES; 127.59; 2679.39',
      'TAX DEFERRED WAGES; 215.92; 4534.32',
      'DEDUCTIONS; 1629.62; 34222.02',
      'AEIC',
      'NET PAY; 2688.78; 56464.38',
    ),
    createParagraph('CURRENT EARNINGS'),
    createTable([130, -80, -70], 'TYPE; HOURS/DAYS; AMOUNT', 'REGULAR PAY; 80.00; 4318.40'),
    createParagraph('DEDUCTIONS'),
    createTable(
      DFAS_PAIR_WIDTHS,
      'TYPE; CODE; CURRENT; YEAR TO DATE; TYPE; CODE; CURRENT; YEAR TO DATE',
      'FEGLI; C0; 18.40; 386.40; FEHB; 111; 127.59; 2679.39',
      'DENTAL; ; ; 96.00; MEDICARE; ; 60.77; 1276.17',
      'OASDI; ; 259.83; 5456.43; RETIRE, FERS; KF; 190.01; 3990.21',
      'TAX, FEDERAL; ; 559.86; 11757.06; TAX, STATE; VA; 197.24; 4142.04',
      'TSP SAVINGS; ; 215.92; 4534.32',
    ),
  ],
  [
    createParagraph('LEAVE'),
    createTable(
      [60, -60, -60, -60, -60, -50, -64, -60, -70],
      'TYPE; PRIOR YR; ACCRUED; ACCRUED; USED; USED; DONATED/; CURRENT; USE-LOSE/',
      '; BALANCE; PAY PD; YTD; PAY PD; YTD; RETURNED; BALANCE; TERM DATE',
      'ANNUAL; 160.00; 6.00; 114.00; ; 88.00; ; 186.00; 12.00',
      'SICK; 352.00; 4.00; 76.00; ; 16.00; ; 412.00',
    ),
    createParagraph('BENEFITS PAID BY GOVERNMENT FOR YOU'),
    createTable(
      DFAS_PAIR_WIDTHS,
      'TYPE; ; CURRENT; YEAR TO DATE; TYPE; ; CURRENT; YEAR TO DATE',
      'FEGLI; ; 9.20; 193.20; FEHB; ; 324.76; 6819.96',
      'MEDICARE; ; 60.77; 1276.17; OASDI; ; 259.83; 5456.43',
      'TSP BASIC; ; 43.18; 906.78; TSP MATCHING; ; 172.74; 3627.54',
    ),
    createParagraph('REMARKS', 'YOUR FEHB PREMIUM CHANGES TO 133.77 IN JANUARY.'),
  ],
];

export const NFC_PAGES: Page[] = [
  [
    createParagraph('STATEMENT OF EARNINGS AND LEAVE', 'PAT Q PLACEHOLDER, 1 EXAMPLE STREET'),
    createTable(
      [80, 140, 40, 70, 100, 110],
      'SSN; PAY PERIOD DATE; P/P; SALARY; Official Pay Date; RET DEDUCTIONS',
      '***-**-0000; 09/20/2026 10/03/2026; 19; 112,657.00; 10/15/2026; 31,204.55',
    ),
    createParagraph('EARNINGS AND DEDUCTIONS'),
    createTable(
      [40, 210, -50, -80, -70, -80],
      'ITEM; ; HOURS; ; AMOUNT',
      'CODE; DESCRIPTION; P/P; YEAR TO DATE; P/P; YEAR TO DATE',
      '01; REGULAR TIME; 72.00; 1,576.00; 3,886.56; 85,072.48',
      '61; ANNUAL LEAVE; 8.00; 104.00; 431.84; 5,613.92',
      '; **** PAY PERIOD HOURS & GROSS PAY ****; 80.00; ; 4,318.40; 90,686.40',
      '75 02; RETIREMENT; ; ; 190.01; 3,990.21',
      '75 15; TSP-FERS; ; ; 215.92; 4,534.32',
      '76; SOCIAL SECURITY (OASDI); ; ; 259.83; 5,456.43',
      '77; FEDERAL TAX EXEMPTS S00; ; ; 559.86; 11,757.06',
      '78; ST TAX VA EXEMPTS 001; ; ; 197.24; 4,142.04',
      '81; FEGLI-COVERAGE $115,000; ; ; 18.40; 386.40',
      '83; FEHBA - ENROLL CODE 111; ; ; 127.59; 2,679.39',
      '87; UNION DUES; ; ; ; 120.00',
      '97; MEDICARE TAX WITHHELD; ; ; 60.77; 1,276.17',
      '; **** TOTAL DEDUCTIONS ****; ; ; 1,629.62; 34,222.02',
      '; **** NET PAY ****; ; ; 2,688.78; 56,464.38',
    ),
    createParagraph('YEAR TO DATE LEAVE STATUS'),
    createTable(
      [60, -70, -70, -70, -110],
      'TYPE; ACCRUED; USED; BALANCE; PROJECTED USE OR LOSE',
      'ANN; 114.00; 88.00; 186.00; 12.00',
      'SICK; 76.00; 16.00; 412.00',
    ),
  ],
];

const EXPRESS_DEDUCTION_WIDTHS = [170, -50, -70, -70, -80];
const EXPRESS_DEDUCTION_HEADER = 'TYPE; MISC; ADJUSTED; CURRENT; YTD';
const EXPRESS_PAGE_HEADER = [
  createParagraph('Earnings and Leave Statement'),
  createTable(
    [130, 130, 100, 100],
    'Name; For Pay Period Ending; Pay Date; Annual Salary',
    'PLACEHOLDER, PAT; 10/03/2026; 10/13/2026; 112,657.00',
  ),
];

export const EMPLOYEE_EXPRESS_PAGES: Page[] = [
  [
    ...EXPRESS_PAGE_HEADER,
    createParagraph('Basic Information', 'Cumulative Retirement: 31,204.55', 'TSP Tax Deferred Amt/%: 5.00'),
    createTable(
      [170, -70, -80],
      'Your Pay Consists of; Current; YTD',
      'Gross Pay; 4,318.40; 90,686.40',
      'Total Deductions; 1,629.62; 34,222.02',
      'Net Pay; 2,688.78; 56,464.38',
    ),
    createParagraph('EARNINGS'),
    createTable(
      [170, -50, -70, -70, -80],
      'TYPE; RATE; HOURS; CURRENT; YTD',
      'Regular; 53.98; 80.00; 4,318.40',
    ),
    createParagraph('DEDUCTIONS'),
    createTable(
      EXPRESS_DEDUCTION_WIDTHS,
      EXPRESS_DEDUCTION_HEADER,
      'Federal Taxes; ; ; 559.86; 11,757.06',
      'State Tax 1 ( VA ); ; ; 197.24; 4,142.04',
      'Health Benefits - Pretax; 111; 6.18-; 133.77; 2,679.39',
      'Retirement - FERS/FRAE; 4.40; ; 190.01; 3,990.21',
    ),
  ],
  [
    ...EXPRESS_PAGE_HEADER,
    createTable(
      EXPRESS_DEDUCTION_WIDTHS,
      EXPRESS_DEDUCTION_HEADER,
      'TSP Tax Deferred; 5.00; ; 215.92; 4,534.32',
      'OASDI Tax; 6.20; ; 259.83; 5,456.43',
      'Medicare Tax; 1.45; ; 60.77; 1,276.17',
      'FEGLI - Regular; ; ; 18.40; 386.40',
    ),
    createParagraph('BENEFITS PAID BY GOVT.'),
    createTable(
      [170, -70, -80],
      'TYPE; CURRENT; YTD',
      'FEHB; 324.76; 6,819.96',
      'FERS/FRAE; 712.54; 14,963.34',
    ),
    createParagraph('LEAVE'),
    createTable(
      [90, -70, -70, -60, -60, -60, -70],
      'TYPE; Begin Balance; Begin Balance; Earned; Used; Advanced; Ending',
      '; Current; Leave Year; Current; Current; ; Balance',
      'Annual Leave; 180.00; 160.00; 6.00; ; ; 186.00',
      'Sick Leave; 408.00; 352.00; 4.00; ; ; 412.00',
    ),
  ],
];

export const ACCESSIBLE_EXPRESS_PAGES: Page[] = [
  [
    createParagraph(
      'Earnings and Leave Statement',
      'Name : PLACEHOLDER, PAT',
      'Pay Period Ending : 10/03/2026',
      'Net Pay $ : 2,688.78',
      'Cumulative Retirement : 31,204.55',
      'Gross Pay 4,318.40 Current PPD | 90,686.40 YTD',
      'Federal Taxes Adjusted | Misc | 559.86 Current PPD | 11,757.06 YTD',
      'State Tax 1 ( VA ) Adjusted | Misc | 197.24 Current PPD | 4,142.04 YTD',
      'Health Benefits - Pretax 6.18- Adjusted | 111 Misc | 133.77 Current PPD | 2,679.39 YTD',
      'Dental/Vision Adjusted | Misc | Current PPD | 96.00 YTD',
      'Retirement - FERS/FRAE Adjusted | 4.4 Misc | 190.01 Current PPD | 3,990.21 YTD',
      'TSP Tax Deferred Adjusted | 5.00 Misc | 215.92 Current PPD | 4,534.32 YTD',
      'OASDI Tax Adjusted | 6.2 Misc | 259.83 Current PPD | 5,456.43 YTD',
      'Medicare Tax Adjusted | 1.45 Misc | 60.77 Current PPD | 1,276.17 YTD',
      'FEGLI - Regular Adjusted | Misc | 18.40 Current PPD | 386.40 YTD',
      'Annual Leave Begin Balance Current: 180.00',
      'Annual Leave Ending Balance: 186.00',
      'Sick Leave Ending Balance: 412.00',
      'Benefits Paid by Government',
      'FEHB 324.76 Current PPD | 6,819.96 YTD',
    ),
  ],
];

/** No provider's layout: deductions with trailing minus signs, beside the employer's contributions. */
export const UNKNOWN_LAYOUT_PAGES: Page[] = [
  [
    createParagraph('Pay advice for Pat Placeholder', 'Period ending October 3, 2026'),
    createTable(
      [130, -70, -70],
      '; This period; Year to date',
      'Gross pay; $4,318.40; $90,686.40',
      'Net pay; $2,688.78; $56,464.38',
    ),
    createTable(
      [130, -70, -70, 140, -70, -70],
      'Deductions; This period; Year to date; Employer contributions; This period; Year to date',
      'Federal income tax; 559.86-; 11,757.06-; Social Security; 259.83; 5,456.43',
      'Social Security; 259.83-; 5,456.43-; Medicare; 60.77; 1,276.17',
      'Medicare; 60.77-; 1,276.17-; Health insurance; 324.76; 6,819.96',
      'State income tax; 197.24-; 4,142.04-',
      'FERS; 190.01-; 3,990.21-',
      'Thrift Savings Plan; 215.92-; 4,534.32-',
      'Health insurance; 127.59-; 2,679.39-',
      'Life insurance; 18.40-; 386.40-',
    ),
    createParagraph('Annual leave balance: 186.00', 'Sick leave balance: 412.00'),
  ],
];
