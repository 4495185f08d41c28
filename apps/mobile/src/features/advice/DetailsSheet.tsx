import type { AdviceCard, AdviceWords } from '@mortgage-review/core';
import { router, usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button, Sheet, space, Text } from '@/shared/ui';

import { type Action, actionsOf } from './actions';
import { useAdviceTexts } from './texts';

interface Props {
  card: AdviceCard;
  words: AdviceWords;
  onClose: () => void;
}

/** A card's sums and sources, and the actions that it has no room for. */
export function DetailsSheet({ card, words: { title, body, details }, onClose }: Props) {
  const t = useAdviceTexts();
  const path = usePathname();
  const seeScore: Action = { name: 'seeScore', href: `/score/${card.category}` };
  const actions = [...actionsOf(card).inDetails, seeScore].filter(({ href }) => href !== path);

  function follow({ href }: Action) {
    onClose();
    if (href) router.push(href);
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      <Text>{body}</Text>
      {details.map((detail) => (
        <Text key={detail} tone="secondary">
          {detail}
        </Text>
      ))}
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button
            key={action.name}
            variant="outline"
            label={t(`action.${action.name}`)}
            onPress={() => follow(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.sm } });
