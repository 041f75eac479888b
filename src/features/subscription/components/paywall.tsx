import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { BrandMark, Button, Card, Column, Notice, Row, Screen, Text } from '@/components/ui';
import type { Plan } from '@/services/billing';
import { useServices } from '@/services/services';
import { spacing, useTheme } from '@/theme';

import { usePurchase } from '../hooks/use-purchase';
import { getTermsText } from '../plan-texts';
import { BenefitList } from './benefit-list';
import { PlanOption } from './plan-option';
import { PurchaseNotice } from './purchase-notice';

const PLAN_ORDER: readonly Plan[] = ['annual', 'monthly'];

export function Paywall({ header }: { header: ReactNode }) {
  const { billing } = useServices();
  const { colors } = useTheme();
  const productsQuery = useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });
  const { status, purchase, restore, cancel } = usePurchase();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('annual');

  const products = PLAN_ORDER.flatMap(
    (plan) => productsQuery.data?.filter((product) => product.plan === plan) ?? [],
  );
  const selectedProduct = products.find((product) => product.plan === selectedPlan) ?? products[0];
  const isBusy = status === 'purchasing' || status === 'restoring';
  const purchaseLabel = selectedProduct?.trialDays ? 'Start free trial' : 'Subscribe';

  const footer = (
    <>
      <PurchaseNotice status={status} />
      <Column gap={0}>
        {selectedProduct && (
          <Column gap={spacing.sm}>
            <Button
              label={isBusy ? 'Waiting for the store…' : purchaseLabel}
              isBusy={isBusy}
              onPress={() => void purchase(selectedProduct.plan)}
            />
            <Text variant="label" weight="regular" color="textMuted" align="center">
              {getTermsText(selectedProduct)}
            </Text>
          </Column>
        )}
        <Button
          variant="link"
          label={isBusy ? 'Cancel' : 'Restore purchases'}
          onPress={isBusy ? cancel : () => void restore()}
          style={{ marginBottom: -spacing.sm }}
        />
      </Column>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Column align="center" gap={6} style={{ paddingVertical: spacing.xs }}>
        <BrandMark size={56} />
        <Text variant="title" role="heading" align="center">
          Plan your whole career
        </Text>
        <Text color="textMuted" align="center">
          The calculator stays free, always.
        </Text>
      </Column>
      <BenefitList />
      {products.map((product) => (
        <PlanOption
          key={product.plan}
          product={product}
          isSelected={product === selectedProduct}
          disabled={isBusy}
          onSelect={() => setSelectedPlan(product.plan)}
        />
      ))}
      {!selectedProduct &&
        (productsQuery.isFetching ? (
          <Card>
            <Row justify="center">
              <ActivityIndicator aria-hidden color={colors.accent} />
              <Text color="textMuted">Loading plans…</Text>
            </Row>
          </Card>
        ) : (
          <Notice
            tone="warning"
            icon="cloud-offline"
            title="The store isn’t available"
            message="Plans can’t be loaded right now. Everything free keeps working."
            action={{ label: 'Try again', onPress: () => void productsQuery.refetch() }}
          />
        ))}
      <Text variant="label" weight="regular" color="textMuted" align="center">
        Your entries stay on your phone if Premium ends.
      </Text>
    </Screen>
  );
}
