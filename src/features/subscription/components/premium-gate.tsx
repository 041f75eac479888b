import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Card, EmptyState, IsScreenLockedContext } from '@/components/ui';
import { usePremiumStatus } from '@/store/entitlement';
import { createStyles, spacing } from '@/theme';

import { CloseHeader } from './close-header';
import { Paywall } from './paywall';

/** Shows a premium screen to a subscriber, the paywall to a free user, and the inert screen after a lapse. */
export function PremiumGate({ isTab, children }: { isTab: boolean; children: ReactNode }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const status = usePremiumStatus();
  if (status === 'free') return <Paywall header={isTab ? <View /> : <CloseHeader />} />;

  const hasLapsed = status === 'lapsed';
  return (
    <View style={styles.gate}>
      <View
        aria-hidden={hasLapsed}
        collapsable={false}
        style={[styles.gate, hasLapsed && styles.inertContent]}
      >
        <IsScreenLockedContext value={hasLapsed}>{children}</IsScreenLockedContext>
      </View>
      {hasLapsed && (
        <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.overlay}>
          <Card style={styles.card}>
            <EmptyState
              icon="lock-closed-outline"
              title="Premium has ended"
              message="Your wheels, leave, statements and plans are all still on this phone. Renew to pick up where you left off."
              action={{ label: 'Renew Premium', onPress: () => navigation.navigate('Paywall') }}
            />
            {!isTab && (
              <Button
                variant="link"
                label="Go back"
                onPress={() => navigation.goBack()}
                style={styles.back}
              />
            )}
          </Card>
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  gate: { flex: 1, backgroundColor: colors.background },
  inertContent: { opacity: 0.25, pointerEvents: 'none' },
  overlay: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: spacing.lg },
  card: {
    width: '100%',
    maxWidth: 400,
    paddingVertical: 0,
    gap: 0,
    boxShadow: `0 12px 40px ${colors.scrim}40`,
  },
  back: { marginTop: -spacing.lg, marginBottom: spacing.sm },
}));
