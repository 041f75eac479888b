import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { formatLongDate } from '@/components/format';
import { formatPosition } from '@/components/position/position-texts';
import { IconButton, Row, Text, Touchable } from '@/components/ui';
import { getPayTable } from '@/domain/tables/selectors';
import { useToday } from '@/store/clock';
import { usePayInputs } from '@/store/profile';

export function HomeHeader() {
  const navigation = useNavigation();
  const today = useToday();
  const { tables, profile } = usePayInputs();
  const positionText = formatPosition(getPayTable(tables, today), profile.position);
  return (
    <Row style={styles.header}>
      <Touchable
        accessibilityLabel={`Edit profile, ${formatLongDate(today)}, ${positionText}`}
        onPress={() => navigation.navigate('Profile')}
        style={styles.profileButton}
      >
        <Text variant="caption" color="textMuted">
          {formatLongDate(today)}
        </Text>
        <Text variant="heading" weight="bold" numberOfLines={2}>
          {positionText}
        </Text>
      </Touchable>
      <IconButton
        icon="settings-outline"
        accessibilityLabel="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -10 },
  profileButton: { flex: 1, minHeight: 52, justifyContent: 'center' },
});
