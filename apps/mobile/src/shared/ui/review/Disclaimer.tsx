import { useReviewTexts } from '../../lib/review';
import { Notice } from '../components/Notice';

export function Disclaimer() {
  const t = useReviewTexts();
  return <Notice title={t('disclaimer.title')} text={t('disclaimer.text')} />;
}
