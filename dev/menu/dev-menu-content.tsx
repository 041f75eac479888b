import { useStore } from 'zustand';

import { DateField, ListGroup, ListRow, SectionHeader, SegmentedControl, SwitchRow } from '@/components/ui';
import { NO_ENTITLEMENT } from '@/services/billing';
import { entitlementRecord } from '@/store/entitlement';
import { deductionsRecord, profileRecord } from '@/store/profile';

import type { DevSettings, DevSettingsStore, PurchaseOutcome } from '../dev-settings';
import type { FakeServices } from '../fake-services';
import { SAMPLE_PROFILES } from '../samples/profiles';

type SwitchName = {
  [Name in keyof DevSettings]-?: DevSettings[Name] extends boolean ? Name : never;
}[keyof DevSettings];

const STORE_SWITCHES: readonly [SwitchName, string][] = [
  ['offersTrial', 'Offers the trial'],
  ['isStoreSlow', 'Slow store'],
  ['isStoreUnreachable', 'Unreachable store'],
];

const DEVICE_SWITCHES: readonly [SwitchName, string][] = [
  ['isOffline', 'Offline'],
  ['areNotificationsDenied', 'Deny notifications'],
  ['isCalendarDenied', 'Deny the stand-in calendar'],
  ['calendarFailsMidway', 'Stand-in calendar fails midway'],
  ['storageWritesFail', 'Storage writes fail'],
  ['picksSampleStatement', 'Import PDF picks the sample statement'],
];

const PURCHASE_OUTCOMES: readonly { value: PurchaseOutcome; label: string }[] = [
  { value: 'success', label: 'Success' },
  { value: 'pending', label: 'Pending' },
  { value: 'cancelled', label: 'Cancel' },
  { value: 'refused', label: 'Refuse' },
];

interface DevMenuContentProps {
  settings: DevSettingsStore;
  fakes: FakeServices;
  onClose: () => void;
}

export function DevMenuContent({ settings, fakes, onClose }: DevMenuContentProps) {
  const state = useStore(settings);

  function renderAction(title: string, runAction: () => void) {
    const handlePress = () => {
      runAction();
      onClose();
    };
    return <ListRow key={title} title={title} onPress={handlePress} />;
  }

  function renderSwitch([name, title]: [SwitchName, string]) {
    return (
      <SwitchRow
        key={name}
        title={title}
        isOn={state[name]}
        onChange={(isOn) => settings.setState({ [name]: isOn })}
      />
    );
  }

  return (
    <>
      <DateField
        label="Today’s date"
        placeholder="The phone’s date"
        value={state.date}
        onChange={(date) => settings.setState({ date })}
      />
      <SectionHeader title="Load a sample profile" />
      <ListGroup variant="inset">
        {Object.values(SAMPLE_PROFILES).map(({ description, profile, deductions }) =>
          renderAction(description, () => {
            deductionsRecord.setValue(deductions);
            profileRecord.setValue(profile);
          }),
        )}
      </ListGroup>
      <SectionHeader title="Next purchase" />
      <SegmentedControl
        accessibilityLabel="Next purchase"
        options={PURCHASE_OUTCOMES}
        value={state.purchaseOutcome}
        onChange={(purchaseOutcome) => settings.setState({ purchaseOutcome })}
      />
      <ListGroup variant="inset">
        {renderAction('Grant or approve Premium', () => fakes.billing.grantSubscription('annual'))}
        {renderAction('Expire Premium now', fakes.billing.expireSubscription)}
        {renderAction('Forget all purchases', () => {
          settings.setState({ storeEntitlement: NO_ENTITLEMENT });
          entitlementRecord.setValue(NO_ENTITLEMENT);
        })}
        {STORE_SWITCHES.map(renderSwitch)}
      </ListGroup>
      <SectionHeader title="Phone" />
      <ListGroup variant="inset">{DEVICE_SWITCHES.map(renderSwitch)}</ListGroup>
    </>
  );
}
