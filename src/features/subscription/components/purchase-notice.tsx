import type { ComponentProps } from 'react';

import { Notice } from '@/components/ui';

import type { PurchaseStatus } from '../hooks/use-purchase';

const NOTICES: Partial<Record<PurchaseStatus, ComponentProps<typeof Notice>>> = {
  pending: {
    title: 'Waiting for approval',
    message: 'Premium turns on by itself once the store approves your purchase.',
    icon: 'time',
  },
  cancelled: {
    title: 'Purchase cancelled',
    message: 'If the store completes it anyway, Premium turns on by itself.',
    tone: 'neutral',
  },
  refused: {
    title: 'The store declined the purchase',
    message: 'Check your payment method, then try again.',
    tone: 'danger',
  },
  unreachable: {
    title: 'Can’t reach the store',
    message: 'Check your connection, then try again.',
    tone: 'warning',
  },
  nothing_to_restore: {
    title: 'Nothing to restore',
    message: 'This store account has no active subscription. Sign in with the one you subscribed with.',
    tone: 'neutral',
  },
};

export function PurchaseNotice({ status }: { status: PurchaseStatus }) {
  const notice = NOTICES[status];
  return notice ? <Notice {...notice} isAnnounced /> : null;
}
