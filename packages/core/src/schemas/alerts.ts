import * as z from 'zod';

export const notificationSchema = z.object({
  id: z.guid(),
  type: z.enum(['rate_change', 'consider_fixed', 'discount_ends', 'loan_closed', 'sync_failed']),
  estimated: z.boolean().describe('A rate change that is our estimate, for the user to check'),
  loanId: z.guid().nullable(),
  body: z.string(),
  sentAt: z.iso.datetime(),
  read: z.boolean(),
});

export const markReadSchema = z.object({ ids: z.array(z.guid()).max(200) });

export type UserNotification = z.infer<typeof notificationSchema>;
