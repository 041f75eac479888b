import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { formatCount, formatNumber } from '@/components/format';
import {
  Badge,
  Button,
  Card,
  Column,
  ConfirmSheet,
  Icon,
  ListGroup,
  ListRow,
  Notice,
  Row,
  Screen,
  SectionHeader,
  Sheet,
  showToast,
  Text,
} from '@/components/ui';
import { createWheelPattern, getHoursPerPayPeriod } from '@/domain/schedule/pattern';
import { MAXIMUM_WHEEL_COUNT, type Wheel } from '@/domain/schedule/wheel';
import { wheelsRecord } from '@/store/schedule/schedule';
import { deleteWheel, selectWheel, useWheelIdInUse } from '@/store/schedule/wheels';

import { CycleStrip } from '../components/cycle-strip';
import { NoWheels } from '../components/no-wheels';
import { useAddWheel } from '../hooks/use-add-wheel';
import { WHEEL_LIMIT_MESSAGE } from '../wheel-errors';

function describeWheel(wheel: Wheel): string {
  const hours = formatNumber(getHoursPerPayPeriod(createWheelPattern(wheel)), 1);
  return `${formatCount(wheel.cycle.length, 'day')} · ${hours} h a pay period`;
}

function WheelCard({ wheel, isInUse, onPress }: { wheel: Wheel; isInUse: boolean; onPress: () => void }) {
  const details = describeWheel(wheel);
  return (
    <Card
      variant={isInUse ? 'hero' : 'card'}
      accessibilityLabel={`${wheel.name}, ${details}${isInUse ? ', in use' : ''}`}
      onPress={onPress}
    >
      <Row>
        <Column gap={0} fill>
          <Text variant="heading">{wheel.name}</Text>
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        </Column>
        {isInUse && <Badge label="In use" tone="success" />}
        <Icon name="ellipsis-horizontal" color="textMuted" />
      </Row>
      <CycleStrip cycle={wheel.cycle} shifts={wheel.shifts} />
    </Card>
  );
}

export function WheelsScreen() {
  const navigation = useNavigation();
  const wheels = wheelsRecord.useValue();
  const wheelIdInUse = useWheelIdInUse();
  const addWheel = useAddWheel();
  const [menuWheel, setMenuWheel] = useState<Wheel>();
  const [wheelToDelete, setWheelToDelete] = useState<Wheel>();

  function createMenuHandler(action: (wheel: Wheel) => void) {
    return () => {
      setMenuWheel(undefined);
      if (menuWheel) action(menuWheel);
    };
  }

  function showOnCalendar({ id, name }: Wheel) {
    selectWheel(id);
    showToast(`${name} is on your calendar`);
  }

  if (wheels.length === 0) {
    return (
      <Screen title="Wheels">
        <NoWheels onAdd={() => addWheel()} />
      </Screen>
    );
  }

  return (
    <Screen
      title="Wheels"
      actions={
        <Button variant="link" label="Add" accessibilityLabel="Add a wheel" onPress={() => addWheel()} />
      }
      footer={
        <Button
          icon="git-compare-outline"
          label="Compare wheels"
          onPress={() => navigation.navigate('WheelComparison')}
        />
      }
    >
      {wheels.length >= MAXIMUM_WHEEL_COUNT && <Notice tone="neutral" message={WHEEL_LIMIT_MESSAGE} />}
      <SectionHeader title={`${wheels.length} of ${MAXIMUM_WHEEL_COUNT} wheels`} />
      {wheels.map((wheel) => (
        <WheelCard
          key={wheel.id}
          wheel={wheel}
          isInUse={wheel.id === wheelIdInUse}
          onPress={() => setMenuWheel(wheel)}
        />
      ))}

      <Sheet
        isOpen={menuWheel !== undefined}
        onClose={() => setMenuWheel(undefined)}
        title={menuWheel?.name ?? ''}
        subtitle={menuWheel && describeWheel(menuWheel)}
      >
        <ListGroup variant="inset">
          {menuWheel?.id !== wheelIdInUse && (
            <ListRow
              icon="calendar-outline"
              tone="success"
              title="Show on my calendar"
              hasChevron={false}
              onPress={createMenuHandler(showOnCalendar)}
            />
          )}
          <ListRow
            icon="create-outline"
            title="Edit"
            hasChevron={false}
            onPress={createMenuHandler(({ id }) => navigation.navigate('WheelEditor', { wheelId: id }))}
          />
          <ListRow
            icon="copy-outline"
            title="Duplicate for another crew"
            hasChevron={false}
            onPress={createMenuHandler(({ id }) => addWheel(id))}
          />
          <ListRow
            icon="trash-outline"
            tone="danger"
            title="Delete"
            hasChevron={false}
            onPress={createMenuHandler(setWheelToDelete)}
          />
        </ListGroup>
      </Sheet>
      <ConfirmSheet
        isOpen={wheelToDelete !== undefined}
        title={`Delete ${wheelToDelete?.name}?`}
        message={
          wheelToDelete?.id === wheelIdInUse
            ? 'This wheel is on your calendar. The calendar will show the regular 5/8 schedule instead. Your leave and marks stay.'
            : 'Your calendar won’t change. This can’t be undone.'
        }
        confirmLabel="Delete wheel"
        onConfirm={() => wheelToDelete && deleteWheel(wheelToDelete.id)}
        onClose={() => setWheelToDelete(undefined)}
      />
    </Screen>
  );
}
