import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, ConfirmSheet, EmptyState, Notice, Screen, showToast } from '@/components/ui';
import { playSuccessHaptic } from '@/services/haptics';
import { useServices } from '@/services/services';
import { MAXIMUM_BACKUP_BYTES, parseBackup, type Backup, type BackupError } from '@/store/backup';
import { usePersistence } from '@/store/persistence/persistence-context';
import { useHasProfile } from '@/store/profile';

import { BackupPreview } from '../components/backup-preview';

function getErrorMessage(error: BackupError): string {
  switch (error.code) {
    case 'not_a_backup':
      return 'That isn’t a complete, unedited GradeStep backup. Choose the file whose name starts with “gradestep-backup”.';
    case 'newer_version':
      return 'This backup is from a newer GradeStep. Update the app, then try again.';
    case 'damaged':
      return `This backup is damaged${error.recordLabel ? ` in “${error.recordLabel}”` : ''}. Update GradeStep on both phones, then export a new one.`;
  }
}

export function RestoreBackupScreen() {
  const navigation = useNavigation();
  const { documents } = useServices();
  const persistence = usePersistence();
  const hasProfile = useHasProfile();
  const [backup, setBackup] = useState<Backup>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isConfirming, setIsConfirming] = useState(false);

  async function chooseFile() {
    // Some Android providers report a JSON file as a generic binary one.
    const file = await documents
      .pickDocument({ mimeType: '*/*', maximumBytes: MAXIMUM_BACKUP_BYTES })
      .catch(() => undefined);
    if (file?.status === 'cancelled') return;
    setBackup(undefined);
    if (!file)
      return setErrorMessage('The file couldn’t be opened. Download it to this phone, then try again.');
    if (file.status !== 'picked')
      return setErrorMessage('That file is over 10 MB, so it isn’t a GradeStep backup.');

    const result = parseBackup(file.bytes, persistence.records);
    setErrorMessage('error' in result ? getErrorMessage(result.error) : undefined);
    if ('backup' in result) setBackup(result.backup);
  }

  async function restoreBackup({ items }: Backup) {
    try {
      await Promise.all(items.map(({ record }) => persistence.quarantineRecord(record)));
    } catch {
      return setErrorMessage('This phone’s storage isn’t responding. Free some space, then try again.');
    }
    for (const { record, value } of items) record.setValue(value);
    if (hasProfile) navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    if (await persistence.flush()) {
      playSuccessHaptic();
      showToast('Backup restored');
    }
  }

  return (
    <Screen
      title="Restore a backup"
      footer={
        backup && (
          <>
            <Button
              label="Restore this backup"
              onPress={() => (hasProfile ? setIsConfirming(true) : void restoreBackup(backup))}
            />
            <Button variant="link" label="Choose another file" onPress={() => void chooseFile()} />
          </>
        )
      }
    >
      {errorMessage && <Notice tone="danger" title="Nothing was changed" message={errorMessage} />}
      {backup ? (
        <BackupPreview backup={backup} />
      ) : (
        <EmptyState
          icon="download-outline"
          title="Bring your data over"
          message="Choose the file you exported from Settings. You’ll see what’s in it first."
          action={{ label: 'Choose a file', onPress: () => void chooseFile() }}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title="Replace what’s on this phone?"
        message="The backup replaces your profile and entries here. This can’t be undone."
        confirmLabel="Replace with the backup"
        onConfirm={() => backup && void restoreBackup(backup)}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
