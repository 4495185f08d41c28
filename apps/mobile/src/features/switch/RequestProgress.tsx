import {
  formatDay,
  formatMonth,
  formatRate,
  isOpenStatus,
  NEXT_SWITCH_STEPS,
  stockholmDay,
  SWITCH_REQUEST_DAYS,
  type SwitchRequest,
  type SwitchStep,
} from '@mortgage-review/core';
import { router } from 'expo-router';
import { useState } from 'react';

import { useFailureText, useOffline } from '@/shared/lib/api';
import { useLanguage } from '@/shared/lib/i18n';
import { useReviewTexts } from '@/shared/lib/review';
import { Button, ButtonRow, ConfirmDialog, Notice, Tag, Text } from '@/shared/ui';

import { useRecordProgressMutation } from './api';
import { useSwitchTexts } from './texts';

type FinalStep = Exclude<SwitchStep, 'offer_received'>;

function Progress({ request }: { request: SwitchRequest }) {
  const t = useSwitchTexts();
  const shared = useReviewTexts();
  const language = useLanguage();
  const failureText = useFailureText();
  const offline = useOffline();
  const [record, { error, isLoading }] = useRecordProgressMutation();
  const [asked, setAsked] = useState<FinalStep>();

  const { id, status, mailedToTeam, targetLender: lender } = request;
  const shown = status === 'sent' && !mailedToTeam ? 'saved' : status;
  const days = SWITCH_REQUEST_DAYS;

  function take(step: SwitchStep) {
    setAsked(undefined);
    void record({ id, status: step });
  }

  return (
    <>
      <Tag label={t(`status.${shown}`)} mood={status === 'accepted' ? 'good' : 'neutral'} />
      <Text role="status">{t(`next.${shown}`, { lender, days })}</Text>
      <Text variant="caption">
        {t('requests.line', {
          day: formatDay(stockholmDay(new Date(request.createdAt)), language),
          rate: formatRate(request.offeredRate, language),
          month: formatMonth(request.rateDate, language),
        })}
        {isOpenStatus(status) && ` ${t('requests.expiry', { days })}`}
      </Text>
      {error && <Notice mood="error" text={failureText(error)} />}
      {isOpenStatus(status) && (
        <ButtonRow>
          {NEXT_SWITCH_STEPS[status].map((step) => (
            <Button
              key={step}
              variant={step === 'declined' ? 'text' : 'outline'}
              label={t(`step.${step}`)}
              spokenLabel={`${t(`step.${step}`)}: ${lender}`}
              disabled={offline || isLoading}
              onPress={() => (step === 'offer_received' ? take(step) : setAsked(step))}
            />
          ))}
        </ButtonRow>
      )}
      {status === 'accepted' && (
        <Button variant="outline" label={shared('checkFigures')} onPress={() => router.push('/check-in')} />
      )}
      {asked && (
        <ConfirmDialog
          visible
          title={t(`confirm.${asked}`, { lender })}
          message={t('confirm.message', { lender })}
          confirmLabel={t(`step.${asked}`)}
          onConfirm={() => take(asked)}
          onCancel={() => setAsked(undefined)}
        />
      )}
    </>
  );
}

/** A request's status, what to do next, and the buttons that record it. A failure lasts only as long as its status. */
export function RequestProgress({ request }: { request: SwitchRequest }) {
  return <Progress key={request.id + request.status} request={request} />;
}
