import { Fragment } from 'react';
import { View } from 'react-native';

import { createStyles, spacing, useIsLargeText, type ColorName } from '@/theme';

import { AdaptiveRow, Column } from './layout';
import { Text } from './text';

interface Stat {
  label: string;
  value: string;
  color?: ColorName;
}

/** Two or three figures side by side, as at the foot of a hero card. */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      <AdaptiveRow gap={spacing.xs}>
        {stats.map((stat, index) => (
          <Fragment key={stat.label}>
            {index > 0 && !isLargeText && <View style={styles.separator} />}
            <Column
              accessible
              role="group"
              aria-label={`${stat.label}, ${stat.value}`}
              gap={0}
              align="center"
              fill={!isLargeText}
            >
              <Text variant="strong" color={stat.color} align="center">
                {stat.value}
              </Text>
              <Text variant="label" weight="regular" color="textMuted" align="center">
                {stat.label}
              </Text>
            </Column>
          </Fragment>
        ))}
      </AdaptiveRow>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { borderTopWidth: 1, borderColor: colors.heroBorder, paddingTop: spacing.md },
  separator: { width: 1, backgroundColor: colors.heroBorder },
}));
