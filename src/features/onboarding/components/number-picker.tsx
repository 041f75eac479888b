import { Picker } from '@react-native-picker/picker';
import { Platform, View } from 'react-native';

import { Text } from '@/components/ui';
import { playSelectionHaptic } from '@/services/haptics';
import { createStyles, fontFamilies, radii, spacing, useTheme } from '@/theme';

interface NumberPickerProps {
  label: string;
  /** 1 to `count`. */
  value: number;
  count: number;
  getItemLabel: (value: number) => string;
  onChange: (value: number) => void;
}

/** The platform's picker: a wheel on iOS and a dropdown on Android. */
export function NumberPicker({ label, value, count, getItemLabel, onChange }: NumberPickerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Text variant="label" weight="regular" color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Picker
        accessibilityLabel={label}
        testID={`${label} picker`}
        mode="dropdown"
        selectedValue={value}
        onValueChange={(selectedValue) => {
          playSelectionHaptic();
          onChange(Number(selectedValue));
        }}
        dropdownIconColor={colors.textMuted}
        style={Platform.OS !== 'ios' && styles.dropdown}
        itemStyle={styles.wheel}
      >
        {Array.from({ length: count }, (_, index) => (
          <Picker.Item key={index} value={index + 1} label={getItemLabel(index + 1)} style={styles.item} />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flex: 1,
    overflow: 'hidden',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { paddingHorizontal: spacing.xs },
  dropdown: {
    minHeight: 52,
    borderWidth: 0,
    fontFamily: fontFamilies.bold,
    fontSize: 21,
    color: colors.text,
    backgroundColor: colors.card,
  },
  item: { fontSize: 19, color: colors.text, backgroundColor: colors.card },
  wheel: { height: 132, fontFamily: fontFamilies.semibold, fontSize: 20, color: colors.text },
}));
