import { useState } from 'react';
import { useStore } from 'zustand';

import { Button, Icon, Sheet, Touchable } from '@/components/ui';
import { createStyles } from '@/theme';

import type { DevSettingsStore } from '../dev-settings';
import type { FakeServices } from '../fake-services';
import { DevMenuContent } from './dev-menu-content';

export function DevMenu({ settings, fakes }: { settings: DevSettingsStore; fakes: FakeServices }) {
  const styles = useStyles();
  const isButtonHidden = useStore(settings, (state) => state.isMenuButtonHidden);
  const [isOpen, setIsOpen] = useState(false);
  const [shouldThrow, setShouldThrow] = useState(false);
  if (shouldThrow) throw new Error('Render error requested by the dev menu');
  if (isButtonHidden) return null;
  return (
    <>
      <Touchable
        accessibilityLabel="Dev menu"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="flask" size={12} color="violet" />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Dev menu">
        <DevMenuContent settings={settings} fakes={fakes} onClose={() => setIsOpen(false)} />
        <Button variant="danger" label="Show the error screen" onPress={() => setShouldThrow(true)} />
      </Sheet>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    position: 'absolute',
    right: 0,
    top: '45%',
    width: 16,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.violetTint,
  },
}));
