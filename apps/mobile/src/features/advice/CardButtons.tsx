import type { AdviceCard } from '@mortgage-review/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ReviewContext } from '@/shared/lib/review';
import { Button, ButtonRow, space } from '@/shared/ui';

import { actionsOf } from './actions';
import { LetterSheet } from './LetterSheet';
import { useAdviceTexts } from './texts';

interface Props {
  card: AdviceCard;
  context: ReviewContext;
  /** Fills the first button. */
  prominent?: boolean;
  /** Read out after each label, where other cards have the same buttons. */
  title?: string;
}

export function CardButtons({ card, context, prominent, title }: Props) {
  const t = useAdviceTexts();
  const [showsLetters, setShowsLetters] = useState(false);
  const { onCard } = actionsOf(card);
  if (onCard.length === 0) return null;

  return (
    <>
      <ButtonRow>
        {onCard.map(({ name, href }, at) => (
          <Button
            key={name}
            variant={prominent && at === 0 ? 'primary' : 'outline'}
            label={t(`action.${name}`)}
            spokenLabel={title && `${t(`action.${name}`)}: ${title}`}
            onPress={() => (href ? router.push(href) : setShowsLetters(true))}
            style={styles.button}
          />
        ))}
      </ButtonRow>
      {showsLetters && <LetterSheet card={card} context={context} onClose={() => setShowsLetters(false)} />}
    </>
  );
}

// Narrow enough for the two longest Swedish labels to share a line at 390 wide.
const styles = StyleSheet.create({ button: { paddingHorizontal: space.md } });
