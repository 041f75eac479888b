import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow } from '@/components/ui';
import { useDeductions } from '@/store/profile';

/** Links to the settings that a new user has not entered yet. */
export function SetupSuggestions({ suggestsReminders }: { suggestsReminders: boolean }) {
  const navigation = useNavigation();
  const { fehb, fegli } = useDeductions();
  const suggestsInsurance = fehb.source === 'none' && !fegli.hasBasic;
  if (!suggestsInsurance && !suggestsReminders) return null;
  return (
    <ListGroup>
      {suggestsInsurance && (
        <ListRow
          icon="shield-checkmark-outline"
          tone="violet"
          title="Match your pay statement"
          subtitle="Add your insurance, TSP and W-4."
          onPress={() => navigation.navigate('Deductions')}
        />
      )}
      {suggestsReminders && (
        <ListRow
          icon="notifications-outline"
          tone="success"
          title="Get step increase reminders"
          subtitle="Free. Add the date of your last one."
          onPress={() => navigation.navigate('Reminders')}
        />
      )}
    </ListGroup>
  );
}
