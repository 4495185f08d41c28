export const SWITCH_STATUSES = ['sent', 'offer_received', 'accepted', 'declined', 'expired'] as const;
export type SwitchStatus = (typeof SWITCH_STATUSES)[number];

/** The statuses that the user can record. */
export const SWITCH_STEPS = ['offer_received', 'accepted', 'declined'] as const satisfies SwitchStatus[];
export type SwitchStep = (typeof SWITCH_STEPS)[number];

/** What each status can become. One that leads nowhere is final. */
export const NEXT_SWITCH_STEPS: Record<SwitchStatus, readonly SwitchStep[]> = {
  sent: ['offer_received', 'declined'],
  offer_received: ['accepted', 'declined'],
  accepted: [],
  declined: [],
  expired: [],
};

export const isOpenStatus = (status: SwitchStatus): boolean => NEXT_SWITCH_STEPS[status].length > 0;

export const OPEN_SWITCH_STATUSES = SWITCH_STATUSES.filter(isOpenStatus);

/** An open request expires when it has been left untouched for this long. */
export const SWITCH_REQUEST_DAYS = 30;
