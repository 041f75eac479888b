import { useNavigation } from '@react-navigation/native';

import { IconButton, Row } from '@/components/ui';
import { spacing } from '@/theme';

export function CloseHeader() {
  const navigation = useNavigation();
  return (
    <Row style={{ marginLeft: -spacing.md, marginBottom: -spacing.md }}>
      <IconButton
        icon="close"
        color="textMuted"
        accessibilityLabel="Close"
        onPress={() => navigation.goBack()}
      />
    </Row>
  );
}
