import { IconTile, ListGroup, ListRow, type IconName } from '@/components/ui';

const BENEFITS: readonly { icon: IconName; title: string }[] = [
  { icon: 'trending-up-outline', title: 'Every step and promotion ahead' },
  { icon: 'grid-outline', title: 'All eleven pay and retirement tools' },
  { icon: 'calendar-outline', title: '4×10, 5/4/9, wheels and export' },
  { icon: 'timer-outline', title: 'Countdowns and leave on Home' },
];

export function BenefitList() {
  return (
    <ListGroup>
      {BENEFITS.map(({ icon, title }) => (
        <ListRow key={title} title={title} emphasis="strong" leading={<IconTile name={icon} size={32} />} />
      ))}
    </ListGroup>
  );
}
