import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { createStyles, radii, spacing } from '@/theme';

const LABEL = 'Try another grade or city';

export function CalculatorLink() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityLabel={LABEL}
      onPress={() => navigation.navigate('Tabs', { screen: 'Calculator' })}
      style={styles.link}
    >
      <View style={styles.iconCircle}>
        <Icon name="calculator-outline" color="onPrimary" />
      </View>
      <Text variant="heading" color="onPrimary" style={styles.label}>
        {LABEL}
      </Text>
      <Icon name="arrow-forward" color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  iconCircle: { padding: 9, borderRadius: radii.pill, backgroundColor: colors.primaryOverlay },
  label: { flex: 1 },
}));
