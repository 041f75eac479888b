import { Notice, SwitchRow } from '@/components/ui';
import { getYear } from '@/domain/dates/civil-date';
import { getStateName } from '@/domain/tables/selectors';
import { getStateRelation, type TaxLocation } from '@/domain/tax/tax-location';
import { useToday } from '@/store/clock';
import { useTables } from '@/store/tables/active-tables';

interface StateRelationNoteProps {
  value: TaxLocation;
  onChange: (value: TaxLocation) => void;
}

/** Says which state is withheld when the home and work states differ, and offers the choice where there is one. */
export function StateRelationNote({ value, onChange }: StateRelationNoteProps) {
  const tables = useTables();
  const relation = getStateRelation(tables, getYear(useToday()), value);
  const home = getStateName(tables, value.homeStateCode);
  const work = getStateName(tables, value.workStateCode);
  switch (relation) {
    case 'same_state':
      return null;
    case 'nonresidents_exempt':
      return <Notice message={`${work} doesn’t tax commuters, so ${home} rules apply.`} />;
    case 'work_state_taxes':
      return (
        <Notice
          message={`Payroll withholds for ${work}, where you work. Any ${home} tax is settled when you file.`}
        />
      );
    case 'reciprocity':
    case 'work_state_untaxed':
      return (
        <SwitchRow
          title={`Withhold for ${home}`}
          subtitle={
            relation === 'reciprocity'
              ? `${work} and ${home} have reciprocity. Turn this off if you haven’t filed the exemption form.`
              : `${work} withholds no state tax. Turn this off if you pay ${home} yourself.`
          }
          isOn={value.withholdsForHomeState}
          onChange={(withholdsForHomeState) => onChange({ ...value, withholdsForHomeState })}
        />
      );
  }
}
