import {
  formatDay,
  formatMonth,
  formatRate,
  stockholmDay,
  type SwitchProgress,
  type SwitchRequest,
} from '@mortgage-review/core';

import { useFailureText } from '@/shared/lib/api';
import { useLanguage } from '@/shared/lib/i18n';
import { Button, ButtonRow, Notice, Tag, Text } from '@/shared/ui';

import { switchApi, useSwitchRequests } from './api';
import { useSwitchTexts } from './texts';

const NEXT_STEPS: Partial<Record<SwitchRequest['status'], SwitchProgress['status'][]>> = {
  sent: ['offer_received', 'declined'],
  offer_received: ['accepted', 'declined'],
};

export const isOpen = ({ status }: SwitchRequest): boolean => status in NEXT_STEPS;

/** A request's status, who has it, and the buttons that record what happened next. */
export function RequestProgress({ request }: { request: SwitchRequest }) {
  const t = useSwitchTexts();
  const language = useLanguage();
  const failureText = useFailureText();
  const { offline, isFetching } = useSwitchRequests();
  const [record, { error, isLoading }] = switchApi.useRecordProgressMutation();
  const { id, status, mailedToTeam, targetLender: lender } = request;
  const holder = mailedToTeam ? 'mailed' : 'stored';

  return (
    <>
      <Tag
        label={t(status === 'sent' && !mailedToTeam ? 'status.saved' : `status.${status}`)}
        mood={status === 'accepted' ? 'good' : 'neutral'}
      />
      {isOpen(request) && (
        <Text role="status">{t(`requests.${status === 'sent' ? holder : 'decide'}`, { lender })}</Text>
      )}
      <Text variant="caption">
        {t('requests.line', {
          day: formatDay(stockholmDay(new Date(request.createdAt)), language),
          rate: formatRate(request.offeredRate, language),
          month: formatMonth(request.rateDate, language),
        })}
        {isOpen(request) && ` ${t('requests.expiry')}`}
      </Text>
      {error && <Notice mood="error" text={failureText(error)} />}
      {isOpen(request) && (
        <ButtonRow>
          {NEXT_STEPS[status]?.map((step) => (
            <Button
              key={step}
              variant={step === 'declined' ? 'text' : 'outline'}
              label={t(`step.${step}`)}
              spokenLabel={`${t(`step.${step}`)}: ${lender}`}
              disabled={offline || isLoading || isFetching}
              onPress={() => record({ id, status: step })}
            />
          ))}
        </ButtonRow>
      )}
    </>
  );
}
