import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';

import { PremiumGate } from '@/features/subscription/components/premium-gate';
import { IsBackgroundScreenContext } from '@/store/screen-priority';

interface ScreenLayoutProps {
  isTab?: boolean;
  isPremium?: boolean;
  children: ReactNode;
}

/** Surrounds every screen with its rendering priority and, for a premium screen, the paywall. */
export function ScreenLayout({ isTab = false, isPremium, children }: ScreenLayoutProps) {
  const isFocused = useIsFocused();
  // A tab that is preloaded, or that opens behind a deep link, mounts at low priority.
  const hasMounted = useDeferredValue(true, isFocused || !isTab);
  if (!hasMounted && !isFocused) return null;
  return (
    <IsBackgroundScreenContext value={!isFocused}>
      {isPremium ? <PremiumGate isTab={isTab}>{children}</PremiumGate> : children}
    </IsBackgroundScreenContext>
  );
}
