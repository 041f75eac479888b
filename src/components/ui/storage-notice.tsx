import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { usePersistence } from '@/store/persistence/persistence-context';

import { Notice } from './notice';

/** Shown on every screen while a stored record cannot be read or written. */
export function StorageNotice() {
  const navigation = useNavigation();
  const problem = useStore(usePersistence().stateStore, (state) =>
    Object.values(state.problems).find(Boolean),
  );
  if (!problem) return null;
  return (
    <Notice
      tone="danger"
      message={
        problem === 'write_failed'
          ? 'Your latest change isn’t saved yet.'
          : 'Some saved data couldn’t be opened.'
      }
      action={{ label: 'See what to do', onPress: () => navigation.navigate('StorageProblems') }}
    />
  );
}
