import { useRoute, type RouteProp } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { View } from 'react-native';

import { Button, Card, ListGroup, Notice, Screen, SwitchRow } from '@/components/ui';
import { useServices } from '@/services/services';

import { SummaryCard } from '../components/summary-card';

export function ShareSummaryScreen() {
  const { paycheck } = useRoute<RouteProp<Pick<ReactNavigation.RootParamList, 'ShareSummary'>>>().params;
  const { sharing } = useServices();
  const cardRef = useRef<View>(null);
  const [showsDeductions, setShowsDeductions] = useState(true);
  const share = useMutation({ mutationFn: (view: View) => sharing.shareViewAsImage(view) });

  return (
    <Screen
      title="Pay summary"
      footer={
        <>
          {share.isError && <Notice tone="danger" message="The image couldn’t be shared. Try again." />}
          <Button
            icon="share-outline"
            label="Share image"
            isBusy={share.isPending}
            onPress={() => cardRef.current && share.mutate(cardRef.current)}
          />
        </>
      }
    >
      <Card variant="hero" style={{ padding: 0, overflow: 'hidden' }}>
        <SummaryCard ref={cardRef} paycheck={paycheck} showsDeductions={showsDeductions} />
      </Card>
      <ListGroup>
        <SwitchRow title="Show each deduction" isOn={showsDeductions} onChange={setShowsDeductions} />
      </ListGroup>
    </Screen>
  );
}
