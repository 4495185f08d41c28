import {
  formatMonth,
  formatRate,
  fromThousandths,
  isEstimated,
  type Part,
  partTitle,
  ratesAreOld,
} from '@mortgage-review/core';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../lib/i18n';
import { useEstimateText, useFacts, useReviewTexts } from '../../lib/review';
import { Button } from '../components/Button';
import { Rows } from '../components/rows';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { space } from '../theme';
import { SmallLink } from './SmallLink';
import { Spread } from './Spread';

interface Props {
  /** Today's parts that the figure beside the mark rests on. */
  parts: readonly Part[];
  /** The figure is a score, so it also rests on the market's average, which may be old. */
  scored?: boolean;
}

/** Marks a figure that rests on an estimated rate, with what was stated one tap away. Shows nothing for an exact one. */
export function EstimateMark({ parts, scored }: Props) {
  const t = useReviewTexts();
  const language = useLanguage();
  const estimateText = useEstimateText();
  const known = useFacts().data;
  const [isOpen, setIsOpen] = useState(false);
  if (!known) return null;

  const { today, loans } = known.facts;
  const month = known.overview.marketDates.floating;
  const estimated = parts.filter(isEstimated);
  const hasEstimate = estimated.length > 0;
  const isOld = scored && ratesAreOld(month, today);
  if (!hasEstimate && !isOld) return null;

  function checkFigures() {
    setIsOpen(false);
    router.push('/check-in');
  }

  return (
    <>
      <SmallLink
        icon={Info}
        tone="warning"
        label={t(hasEstimate ? 'mark.estimated' : 'mark.oldAverage')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          visible
          title={t(hasEstimate ? 'mark.titleEstimated' : 'mark.titleOld')}
          onClose={() => setIsOpen(false)}
        >
          {hasEstimate && (
            <Rows>
              {estimated.map((part) => (
                <View key={part.loan.id} accessible style={styles.part}>
                  <Spread>
                    <Text variant="strong">{partTitle(part.loan, loans, language)}</Text>
                    <Text variant="strong">
                      {t('mark.about', { value: formatRate(fromThousandths(part.rate), language) })}
                    </Text>
                  </Spread>
                  <Text tone="secondary">{estimateText(part)}</Text>
                </View>
              ))}
            </Rows>
          )}
          {isOld && <Text tone="secondary">{t('mark.old', { month: formatMonth(month, language) })}</Text>}
          {hasEstimate && <Button label={t('checkFigures')} onPress={checkFigures} />}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ part: { gap: space.xs, paddingVertical: space.sm } });
