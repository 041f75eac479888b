import { useNavigation } from '@react-navigation/native';

import { useIsPremium } from '@/store/entitlement';

/** Functions cannot be route parameters, so the action waits here while the paywall is open. */
let pendingAction: (() => void) | undefined;

/** Removes and returns the action that opened the paywall. */
export function takePendingPremiumAction(): (() => void) | undefined {
  const action = pendingAction;
  pendingAction = undefined;
  return action;
}

/** Returns a function that runs `action` at once for a subscriber, and otherwise after a purchase on the paywall. */
export function usePremiumAction(): (action: () => void) => void {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  return (action) => {
    if (isPremium) return action();
    pendingAction = action;
    navigation.navigate('Paywall');
  };
}
