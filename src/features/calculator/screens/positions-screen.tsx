import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, ListGroup, ListRow, Screen, Sheet, showToast } from '@/components/ui';
import { deletePosition, renamePosition, savedPositionsRecord, type SavedPosition } from '@/store/positions';

import { PositionNameSheet } from '../components/position-name-sheet';
import { SavedPositionCard } from '../components/saved-position-card';
import { useMakeCurrent } from '../hooks/use-make-current';
import { updateTrial } from '../trial-store';

export function PositionsScreen() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const makeCurrent = useMakeCurrent();
  const savedPositions = savedPositionsRecord.useValue();
  const [menuPosition, setMenuPosition] = useState<SavedPosition>();
  const [renamedPosition, setRenamedPosition] = useState<SavedPosition>();

  const openCalculator = () => navigation.navigate('Tabs', { screen: 'Calculator' }, { pop: true });

  function loadPosition({ position, taxLocation }: SavedPosition) {
    updateTrial({ job: { position, taxLocation } });
    openCalculator();
  }

  function removePosition(savedPosition: SavedPosition) {
    showToast('Position deleted', { label: 'Undo', onPress: deletePosition(savedPosition) });
  }

  const menuItems = [
    { icon: 'calculator-outline', tone: 'accent', title: 'Open in the Calculator', runAction: loadPosition },
    {
      icon: 'person-outline',
      tone: 'success',
      title: 'Make this my current position',
      runAction: makeCurrent,
    },
    { icon: 'pencil-outline', tone: 'accent', title: 'Rename', runAction: setRenamedPosition },
    { icon: 'trash-outline', tone: 'danger', title: 'Delete', runAction: removePosition },
  ] as const;

  return (
    <Screen title="Saved positions" isScrollable={false}>
      <FlatList
        data={savedPositions}
        keyExtractor={(savedPosition) => savedPosition.id}
        initialNumToRender={8}
        windowSize={3}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        renderItem={({ item }) => (
          <SavedPositionCard
            savedPosition={item}
            onLoad={() => loadPosition(item)}
            onOpenMenu={() => setMenuPosition(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="bookmark-outline"
            title="No saved positions"
            message="Try an offer or a move in the Calculator, then tap Save as position."
            action={{ label: 'Open the Calculator', onPress: openCalculator }}
          />
        }
      />
      <Sheet
        isOpen={menuPosition !== undefined}
        onClose={() => setMenuPosition(undefined)}
        title={menuPosition?.label ?? ''}
      >
        <ListGroup variant="inset">
          {menuItems.map(({ runAction, ...row }) => (
            <ListRow
              key={row.title}
              {...row}
              hasChevron={false}
              onPress={() => {
                setMenuPosition(undefined);
                if (menuPosition) runAction(menuPosition);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
      <PositionNameSheet
        title="Rename position"
        isOpen={renamedPosition !== undefined}
        onClose={() => setRenamedPosition(undefined)}
        initialName={renamedPosition?.label ?? ''}
        onSave={(name) => renamedPosition && renamePosition(renamedPosition.id, name)}
      />
    </Screen>
  );
}
