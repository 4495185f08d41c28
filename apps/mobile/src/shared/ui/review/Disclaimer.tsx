import { useReviewTexts } from '../../lib/review';
import { Text } from '../components/Text';

export function Disclaimer() {
  return (
    <Text variant="caption" centered>
      {useReviewTexts()('disclaimer')}
    </Text>
  );
}
