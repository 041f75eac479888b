import type { ReactNode } from 'react';

import { Column, HeroCard, MoneyText, Text } from '@/components/ui';
import type { Cents } from '@/domain/money/cents';

interface ToolHeroProps {
  caption: string;
  /** An amount, or an answer in a few words. */
  answer: Cents | string;
  showsCents?: boolean;
  note?: string;
  children?: ReactNode;
}

/** A tool's answer between the words that frame it, above its chart. */
export function ToolHero({ caption, answer, showsCents = false, note, children }: ToolHeroProps) {
  return (
    <HeroCard>
      <Column gap={2}>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        {typeof answer === 'string' ? (
          <Text variant="title" testID="tool-answer">
            {answer}
          </Text>
        ) : (
          <MoneyText cents={answer} showsCents={showsCents} testID="tool-answer" />
        )}
        {note ? <Text variant="caption">{note}</Text> : null}
      </Column>
      {children}
    </HeroCard>
  );
}
