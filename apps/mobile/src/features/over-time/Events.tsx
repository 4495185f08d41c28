import {
  awaitsReset,
  type Day,
  type Ending,
  type Forecast,
  type ForecastEvent,
  formatDay,
  formatKronor,
  formatMeanRate,
  formatMonth,
  formatPercent,
  isEnding,
  meanRateOf,
  type MortgageFacts,
  movesOfEnding,
  paidOffIn,
  type Part,
  withSign,
} from '@mortgage-review/core';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import { useReviewTexts } from '@/shared/lib/review';
import { Card, colors, space, Text, type Tone } from '@/shared/ui';
import { FirstFew, Spread } from '@/shared/ui/review';

import { useOverTimeTexts } from './texts';

interface Stop {
  when: string;
  what: string;
  detail?: string;
  effect?: { cost: string; tone: Tone; score: string };
}

function StopRow({ stop: { when, what, detail, effect }, isLast }: { stop: Stop; isLast: boolean }) {
  return (
    <View accessible style={[styles.stop, isLast && styles.last]} testID="forecast-event">
      <View style={styles.node} />
      <Spread>
        <Text variant="strong">{when}</Text>
        {effect && (
          <Text variant="strong" tone={effect.tone}>
            {effect.cost}
          </Text>
        )}
      </Spread>
      <Spread>
        <Text variant="caption" tone="text">
          {what}
        </Text>
        {effect && <Text variant="caption">{effect.score}</Text>}
      </Spread>
      {detail !== undefined && <Text variant="caption">{detail}</Text>}
    </View>
  );
}

function useStopOf(facts: MortgageFacts): (event: ForecastEvent | { paidOff: Day }) => Stop {
  const t = useOverTimeTexts();
  const language = useLanguage();
  const shared = useReviewTexts();
  const rateOf = (parts: Part[]) => formatMeanRate(meanRateOf(parts) ?? 0, language);

  function endingStop(event: Ending): Stop {
    const { date, kind, amount, changes, costPerMonth, score } = event;
    const ending = changes.filter(({ ends }) => ends).map((change) => change.before);
    const bindings = ending.filter(({ fixedUntil }) => fixedUntil !== null);
    const before = rateOf(changes.map((change) => change.before));
    const after = rateOf(changes.map((change) => change.after));
    const isMixed = bindings.length > 0 && bindings.length < ending.length;
    const toneOfChange = costPerMonth > 0 ? 'warning' : 'good';
    const rates = t(before === after ? 'events.sameRate' : 'events.newRate', {
      amount: formatKronor(amount),
      before,
      after,
    });
    const moves = movesOfEnding(event, facts)
      .map(({ category, points }) => `${shared(`category.${category}`)}\u00a0${withSign(points)}`)
      .join(', ');
    return {
      when: date === facts.today ? t('today') : formatDay(date, language),
      what: isMixed ? t('events.both') : t(`events.${kind}.${ending.length > 1 ? 'many' : 'one'}`),
      detail: moves ? `${rates}\n${t('events.moves', { moves })}` : rates,
      effect: {
        cost: costPerMonth === 0 ? t('events.sameCost') : withSign(costPerMonth, formatKronor),
        tone: costPerMonth === 0 ? 'secondary' : toneOfChange,
        score: t('events.score', { score }),
      },
    };
  }

  return (event) => {
    if ('paidOff' in event) return { when: formatMonth(event.paidOff, language), what: t('events.paidOff') };
    if (isEnding(event)) return endingStop(event);
    return {
      when: formatMonth(event.date, language),
      what: t('events.ltv', { share: formatPercent(event.ltv, language) }),
    };
  };
}

/** What happens by itself, down a line. */
export function Events({ forecast, facts }: { forecast: Forecast; facts: MortgageFacts }) {
  const t = useOverTimeTexts();
  const stopOf = useStopOf(facts);
  const paidOff = paidOffIn(forecast);
  const events = [...forecast.events, ...(paidOff ? [{ paidOff }] : [])];

  return (
    <Card title={t('events.title')}>
      {awaitsReset(facts) && <Text tone="secondary">{t('events.reset')}</Text>}
      {events.length === 0 ? (
        <Text tone="secondary">{t('events.none')}</Text>
      ) : (
        <FirstFew items={events}>
          {(shown) => (
            <View>
              {shown.map((event, at) => (
                <StopRow key={at} stop={stopOf(event)} isLast={at === shown.length - 1} />
              ))}
            </View>
          )}
        </FirstFew>
      )}
    </Card>
  );
}

const NODE_SIZE = 12;
const RAIL_WIDTH = 2;

const styles = StyleSheet.create({
  stop: {
    marginLeft: NODE_SIZE / 2,
    paddingLeft: space.lg,
    paddingBottom: space.lg,
    borderLeftWidth: RAIL_WIDTH,
    borderLeftColor: colors.tintStrong,
  },
  last: { paddingBottom: 0, borderLeftColor: 'transparent' },
  node: {
    position: 'absolute',
    top: 5,
    left: -(NODE_SIZE + RAIL_WIDTH) / 2,
    width: NODE_SIZE,
    height: NODE_SIZE,
    borderRadius: NODE_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.navy,
    backgroundColor: colors.card,
  },
});
