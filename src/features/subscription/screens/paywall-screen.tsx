import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { takePendingPremiumAction } from '@/components/premium/use-premium-action';
import { useIsPremium } from '@/store/entitlement';

import { CloseHeader } from '../components/close-header';
import { Paywall } from '../components/paywall';

/** Closes once Premium is active, and continues with the action that opened it. */
export function PaywallScreen() {
  const navigation = useNavigation();
  const isPremium = useIsPremium();

  useEffect(() => {
    if (!isPremium) return;
    const pendingAction = takePendingPremiumAction();
    navigation.goBack();
    pendingAction?.();
  }, [isPremium, navigation]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => void takePendingPremiumAction()),
    [navigation],
  );

  return <Paywall header={<CloseHeader />} />;
}
