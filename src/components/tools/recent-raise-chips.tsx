import { formatPercent } from '@/components/format';
import { Chip, ChipGroup } from '@/components/ui';
import { listRecentRaises } from '@/domain/comparison/raise-comparison';
import { useTables } from '@/store/tables/active-tables';

export function RecentRaiseChips({
  value,
  onChange,
}: {
  value: number;
  onChange: (percent: number) => void;
}) {
  const raises = listRecentRaises(useTables());
  return (
    <ChipGroup accessibilityLabel="Recent base raises">
      {raises.map(({ year, baseRaisePercent }) => (
        <Chip
          key={year}
          label={`${formatPercent(baseRaisePercent)} in ${year}`}
          isSelected={baseRaisePercent === value}
          onPress={() => onChange(baseRaisePercent)}
        />
      ))}
    </ChipGroup>
  );
}
