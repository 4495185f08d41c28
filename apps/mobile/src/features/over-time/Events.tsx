import {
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
  paidOffIn,
  type Part,
  withSign,
} from '@mortgage-review/core';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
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

function useStopOf(today: Day): (event: ForecastEvent) => Stop {
  const t = useOverTimeTexts();
  const language = useLanguage();
  const rateOf = (parts: Part[]) => formatMeanRate(meanRateOf(parts) ?? 0, language);

  function endingStop({ date, kind, amount, changes, costPerMonth, score }: Ending): Stop {
    const ending = changes.filter(({ ends }) => ends).map((change) => change.before);
    const bindings = ending.filter(({ fixedUntil }) => fixedUntil !== null);
    const before = rateOf(changes.map((change) => change.before));
    const after = rateOf(changes.map((change) => change.after));
    const isMixed = bindings.length > 0 && bindings.length < ending.length;
    const toneOfChange = costPerMonth > 0 ? 'warning' : 'good';
    return {
      when: date === today ? t('today') : formatDay(date, language),
      what: isMixed ? t('events.both') : t(`events.${kind}.${ending.length > 1 ? 'many' : 'one'}`),
      detail: t(before === after ? 'events.sameRate' : 'events.newRate', {
        amount: formatKronor(amount),
        before,
        after,
      }),
      effect: {
        cost: costPerMonth === 0 ? t('events.sameCost') : withSign(costPerMonth, formatKronor),
        tone: costPerMonth === 0 ? 'secondary' : toneOfChange,
        score: t('events.score', { score }),
      },
    };
  }

  return (event) =>
    isEnding(event)
      ? endingStop(event)
      : {
          when: formatMonth(event.date, language),
          what: t('events.ltv', { share: formatPercent(event.ltv, language) }),
        };
}

/** What happens by itself, down a line. */
export function Events({ forecast, today }: { forecast: Forecast; today: Day }) {
  const t = useOverTimeTexts();
  const language = useLanguage();
  const stopOf = useStopOf(today);
  const paidOff = paidOffIn(forecast);
  const stops = forecast.events.map(stopOf);
  if (paidOff) stops.push({ when: formatMonth(paidOff, language), what: t('events.paidOff') });

  return (
    <Card title={t('events.title')}>
      {stops.length === 0 ? (
        <Text tone="secondary">{t('events.none')}</Text>
      ) : (
        <FirstFew items={stops}>
          {(shown) => (
            <View>
              {shown.map((stop, at) => (
                <StopRow key={at} stop={stop} isLast={at === shown.length - 1} />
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
