import { useState } from 'react';

import { Button, Sheet, TextField } from '@/components/ui';
import { MAXIMUM_POSITION_LABEL_LENGTH } from '@/store/positions';

interface PositionNameFormProps {
  initialName: string;
  onSave: (name: string) => void;
}

function PositionNameForm({ initialName, onSave }: PositionNameFormProps) {
  const [name, setName] = useState(initialName.slice(0, MAXIMUM_POSITION_LABEL_LENGTH));
  const [error, setError] = useState<string>();

  function saveName() {
    const trimmedName = name.trim();
    if (trimmedName === '') setError('Give this position a name.');
    else onSave(trimmedName);
  }

  return (
    <>
      <TextField
        label="Name"
        value={name}
        error={error}
        maxLength={MAXIMUM_POSITION_LABEL_LENGTH}
        selectTextOnFocus
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
        onSubmitEditing={saveName}
      />
      <Button label="Save" onPress={saveName} />
    </>
  );
}

interface PositionNameSheetProps extends PositionNameFormProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

export function PositionNameSheet({ initialName, onSave, ...sheetProps }: PositionNameSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <PositionNameForm
        initialName={initialName}
        onSave={(name) => {
          sheetProps.onClose();
          onSave(name);
        }}
      />
    </Sheet>
  );
}
