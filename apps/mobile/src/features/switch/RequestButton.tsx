import { useFailureText, useOffline } from '@/shared/lib/api';
import { Button, Notice } from '@/shared/ui';

import { useRequestOfferMutation } from './api';
import { useSwitchTexts } from './texts';

interface Props {
  lender: string;
  /** `again` follows a request that is over. */
  kind: 'best' | 'other' | 'again';
}

const VARIANTS = { best: 'primary', other: 'outline', again: 'text' } as const;

export function RequestButton({ lender, kind }: Props) {
  const t = useSwitchTexts();
  const failureText = useFailureText();
  const offline = useOffline();
  const [requestOffer, { error, isLoading }] = useRequestOfferMutation();

  const label = t(kind === 'again' ? 'requestAgain' : 'request');
  return (
    <>
      {error && <Notice mood="error" text={failureText(error)} />}
      <Button
        variant={VARIANTS[kind]}
        label={label}
        spokenLabel={`${label}: ${lender}`}
        busy={isLoading}
        disabled={offline}
        onPress={() => requestOffer(lender)}
      />
    </>
  );
}
