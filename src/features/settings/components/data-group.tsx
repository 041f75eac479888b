import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet, ListGroup, ListRow, showToast } from '@/components/ui';
import { useServices } from '@/services/services';
import { createBackup } from '@/store/backup';
import { useToday } from '@/store/clock';
import { entitlementRecord } from '@/store/entitlement';
import { usePersistence } from '@/store/persistence/persistence-context';
import { tableStatusRecord, dismissTableEffect } from '@/store/tables/table-status';

export function DataGroup() {
  const navigation = useNavigation();
  const { sharing } = useServices();
  const persistence = usePersistence();
  const today = useToday();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function exportBackup() {
    sharing
      .shareJsonFile(`gradestep-backup-${today}.json`, createBackup(persistence.listLoadedRecords(), today))
      .catch(() => showToast('The backup couldn’t be shared. Free some space and try again.'));
  }

  function resetData() {
    dismissTableEffect();
    persistence
      .erase(
        persistence.records.filter((record) => record !== entitlementRecord && record !== tableStatusRecord),
      )
      .catch(() => showToast('Nothing was erased, because storage isn’t responding. Try again.'));
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="share-outline"
          title="Export a backup"
          subtitle="For a new phone. Keep it private."
          onPress={exportBackup}
        />
        <ListRow
          icon="download-outline"
          title="Restore a backup"
          onPress={() => navigation.navigate('RestoreBackup')}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Erase all data"
          onPress={() => setIsConfirmingReset(true)}
        />
      </ListGroup>
      <ConfirmSheet
        isOpen={isConfirmingReset}
        title="Erase all data?"
        message="Your profile, deductions, positions, schedule, leave and statements will be deleted from this phone. This can’t be undone. Premium isn’t affected."
        confirmLabel="Erase everything"
        onConfirm={resetData}
        onClose={() => setIsConfirmingReset(false)}
      />
    </>
  );
}
