import { type AdviceCard, describeAdvice, type Effect, negotiationMessage } from '@mortgage-review/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFailureText } from '@/shared/lib/api';
import { useLanguage } from '@/shared/lib/i18n';
import { type ReviewContext, useReviewTexts } from '@/shared/lib/review';
import { Button, ButtonRow, Card, MOODS, radius, showToast, space, Text } from '@/shared/ui';
import { PointsTag, Spread } from '@/shared/ui/review';

import { actionsOf } from './actions';
import { isHidden, useDismissAdviceMutation } from './dismissals';
import { MessageSheet } from './MessageSheet';
import { useAdviceTexts } from './texts';

interface Props {
  card: AdviceCard;
  context: ReviewContext;
  place: 'list' | 'next-step' | 'sub-score';
}

export function AdviceCardView({ card, context, place }: Props) {
  const t = useAdviceTexts();
  const category = useReviewTexts()(`category.${card.category}`);
  const language = useLanguage();
  const [showsMessage, setShowsMessage] = useState(false);

  const { title, body, effect } = describeAdvice(card, context, language);
  const isWarning = card.severity === 'warn';
  const kicker = isWarning ? t('warning', { category }) : category;
  const actions = actionsOf(card).filter(({ name }) => name !== 'seeWhy' || place !== 'sub-score');
  const mainLook = isWarning || place === 'next-step' ? 'primary' : 'outline';

  return (
    <Card testID={`advice-${card.rule}`}>
      <Spread>
        <Text variant="capitals" tone={isWarning ? 'warning' : 'secondary'}>
          {place === 'next-step' ? t('nextStep') : kicker}
        </Text>
        {card.points !== null && <PointsTag points={card.points} />}
      </Spread>
      <View style={styles.words}>
        <Text variant="cardTitle" heading={2}>
          {title}
        </Text>
        <Text tone="secondary">{body}</Text>
      </View>
      {effect && <EffectStrip {...effect} />}
      {actions.length > 0 && (
        <ButtonRow>
          {actions.map(({ name, href }, at) => (
            <Button
              key={name}
              variant={([mainLook, 'outline'] as const)[at] ?? 'text'}
              label={t(`action.${name}`)}
              spokenLabel={`${t(`action.${name}`)}: ${title}`}
              onPress={() => (href ? router.push(href) : setShowsMessage(true))}
            />
          ))}
          {place === 'list' && <HideButton card={card} title={title} hidden={isHidden(card, context)} />}
        </ButtonRow>
      )}
      {showsMessage && (
        <MessageSheet
          message={negotiationMessage(card, context, language)}
          onClose={() => setShowsMessage(false)}
        />
      )}
    </Card>
  );
}

function EffectStrip({ label, value, tone }: Effect) {
  const mood = MOODS[tone === 'gain' ? 'good' : 'warning'];
  return (
    <View accessible style={[styles.effect, { backgroundColor: mood.ground }]}>
      <Spread>
        <Text variant="caption" tone={mood.tone}>
          {label}
        </Text>
        <Text variant="strong" tone={mood.tone}>
          {value}
        </Text>
      </Spread>
    </View>
  );
}

function HideButton({ card, title, hidden }: { card: AdviceCard; title: string; hidden: boolean }) {
  const t = useAdviceTexts();
  const failureText = useFailureText();
  const [dismiss, { isLoading }] = useDismissAdviceMutation();
  const label = t(hidden ? 'action.show' : 'action.hide');

  async function toggle() {
    const { error } = await dismiss({ rule: card.rule, dismissed: !hidden });
    if (error) showToast(failureText(error), 'error');
  }

  return (
    <Button
      variant="text"
      label={label}
      spokenLabel={`${label}: ${title}`}
      busy={isLoading}
      onPress={toggle}
    />
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs },
  effect: { paddingHorizontal: space.md, paddingVertical: 10, borderRadius: radius.input },
});
