import { Footnote, Screen, SectionHeader } from '@/components/ui';

import { FactList, type Fact } from '../components/fact-list';

const SOURCES: readonly Fact[] = [
  {
    name: 'cash-outline',
    tone: 'success',
    title: 'Pay, leave and retirement',
    text: 'The Office of Personnel Management’s salary tables and premiums, and title 5 of the US Code and its regulations.',
  },
  {
    name: 'receipt-outline',
    tone: 'warning',
    title: 'Federal tax',
    text: 'IRS Publications 15 and 15-T, the IRS yearly limits, and the Social Security wage base.',
  },
  {
    name: 'business-outline',
    tone: 'warning',
    title: 'State and local tax',
    text: 'Each state’s withholding formula, local rate registers, and National Finance Center tax bulletins.',
  },
  {
    name: 'location-outline',
    title: 'Places',
    text: 'The Census Bureau and the HUD ZIP code crosswalk. Place names include modified data from GeoNames (geonames.org), licensed under CC BY 4.0.',
  },
];

const GAPS: readonly Fact[] = [
  {
    name: 'ribbon-outline',
    tone: 'violet',
    title: 'Some special rates',
    text: 'The largest tables are included, most of them estimated from an earlier year. If yours is missing, choose “Use the salary on my SF-50” under Pay rate.',
  },
  {
    name: 'map-outline',
    tone: 'violet',
    title: 'Some local taxes',
    text: 'About a third of Ohio’s taxing towns, and smaller places in Kentucky and Alabama, aren’t listed. You can type any rate.',
  },
  {
    name: 'time-outline',
    tone: 'violet',
    title: 'Years without tables',
    text: 'Until a year’s tables arrive, the latest earlier ones are used. Every result names its years.',
  },
  {
    name: 'medkit-outline',
    tone: 'violet',
    title: 'Regional health plans',
    text: 'Only nationwide plans are listed. Type the premium of any other.',
  },
  {
    name: 'earth-outline',
    tone: 'violet',
    title: 'Cost-of-living allowances',
    text: 'Alaska, Hawaii and the territories may pay an allowance (COLA) on top of locality pay. It isn’t included.',
  },
  {
    name: 'people-outline',
    tone: 'violet',
    title: 'Other pay systems',
    text: 'Part-time schedules, CSRS, 24-hour firefighter pay, VA title 38 pay and overseas posts aren’t covered.',
  },
];

export function SourcesScreen() {
  return (
    <Screen title="Sources and coverage">
      <SectionHeader title="Where the figures come from" />
      <FactList facts={SOURCES} />
      <SectionHeader title="What isn’t covered" />
      <FactList facts={GAPS} />
      <Footnote icon="information-circle-outline">
        Tap any line in the Calculator to see its arithmetic and its source.
      </Footnote>
    </Screen>
  );
}
