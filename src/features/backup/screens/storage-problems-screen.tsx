import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Button, Card, CardHeader, ConfirmSheet, EmptyState, Screen, showToast, Text } from '@/components/ui';
import type { RecordProblem } from '@/store/persistence/persistence';
import { usePersistence } from '@/store/persistence/persistence-context';
import type { StoredRecord } from '@/store/persistence/stored-record';

const PROBLEM_MESSAGES: Record<RecordProblem, string> = {
  unreadable: 'This couldn’t be read. It has been left untouched, and changes to it aren’t being saved.',
  newer_version:
    'A newer GradeStep saved this. Update the app to use it. It has been left untouched, and changes to it aren’t being saved.',
  write_failed:
    'Your latest change isn’t saved yet. Keep the app open and free some space; it retries by itself.',
};

export function StorageProblemsScreen() {
  const navigation = useNavigation();
  const persistence = usePersistence();
  const problems = useStore(persistence.stateStore, (state) => state.problems);
  const [recordToReplace, setRecordToReplace] = useState<StoredRecord<unknown>>();
  const items = persistence.records.flatMap((record) => {
    const problem = problems[record.name];
    return problem ? [{ record, problem }] : [];
  });

  async function retryStorage() {
    await persistence.retry();
    if (Object.values(persistence.stateStore.getState().problems).some(Boolean))
      showToast('That didn’t fix it yet');
  }

  function replaceRecord(record: StoredRecord<unknown>) {
    persistence
      .quarantineRecord(record)
      .catch(() => showToast('Storage isn’t responding, so nothing was changed'));
  }

  return (
    <Screen
      title="Saved data"
      hidesStorageNotice
      footer={items.length > 0 && <Button label="Try again" onPress={() => void retryStorage()} />}
    >
      {items.length === 0 && (
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title="Everything is saved"
          message="Your data is loading and saving normally."
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      )}
      {items.map(({ record, problem }) => (
        <Card key={record.name}>
          <CardHeader icon="alert-circle-outline" title={record.label} />
          <Text color="textMuted">{PROBLEM_MESSAGES[problem]}</Text>
          {problem !== 'write_failed' && (
            <Button
              variant="secondary"
              label="Continue without it"
              accessibilityLabel={`Continue without ${record.label}`}
              onPress={() => setRecordToReplace(record)}
            />
          )}
        </Card>
      ))}
      <ConfirmSheet
        isOpen={recordToReplace !== undefined}
        title="Continue without it?"
        message="The old copy is set aside on this phone, and what you enter from now on is saved. Restoring a backup also fixes this."
        confirmLabel="Set it aside"
        onConfirm={() => recordToReplace && replaceRecord(recordToReplace)}
        onClose={() => setRecordToReplace(undefined)}
      />
    </Screen>
  );
}
