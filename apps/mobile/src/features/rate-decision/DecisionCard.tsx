import type { RateDecision } from '@mortgage-review/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Card, colors, Tag, Text } from '@/shared/ui';
import { Spread } from '@/shared/ui/review';

import { useDecisionTexts } from './texts';

export function Outcome({ decision, reason }: { decision: RateDecision; reason: string }) {
  const t = useDecisionTexts();
  const { outcome, bestTerm, confidence } = decision;
  return (
    <>
      <Text variant="cardTitle">{t(`outcome.${outcome}`, { term: t(`term.${bestTerm}`) })}</Text>
      <Text tone="secondary">{reason}</Text>
      <Tag label={t(`confidence.${confidence}`)} mood={confidence === 'low' ? 'warning' : 'neutral'} />
    </>
  );
}

export function DecisionCard({ decision }: { decision: RateDecision }) {
  const t = useDecisionTexts();
  return (
    <Card onPress={() => router.push('/rate-decision')}>
      <Spread>
        <Text variant="capitals">{t('kicker')}</Text>
        <ChevronRight size={18} color={colors.secondary} />
      </Spread>
      <Outcome
        decision={decision}
        reason={t(`verdict.${decision.outcome}`, { term: t(`term.${decision.bestTerm}`) })}
      />
    </Card>
  );
}
