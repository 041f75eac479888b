import { EmptyState, Screen } from '@/components/ui';

import { FactList, type Fact } from '../components/fact-list';

const FACTS: readonly Fact[] = [
  {
    name: 'cloud-download-outline',
    title: 'One download',
    text: 'The app asks our server for new pay and tax tables. The request is the same for everyone and holds nothing you entered.',
  },
  {
    name: 'document-outline',
    title: 'Statements aren’t kept',
    text: 'A PDF is read once, on this phone. Only the amounts you review are saved: never your name, address or bank details.',
  },
  {
    name: 'card-outline',
    title: 'Purchases',
    text: 'Your app store handles payment. GradeStep learns only whether Premium is active.',
  },
  {
    name: 'share-outline',
    title: 'You decide what leaves',
    text: 'A backup, a pay summary or a calendar export goes only where you send it.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <EmptyState
        icon="lock-closed-outline"
        tone="success"
        title="We collect nothing"
        message="No account, no ads and no analytics. Every calculation runs on this phone."
      />
      <FactList facts={FACTS} />
    </Screen>
  );
}
