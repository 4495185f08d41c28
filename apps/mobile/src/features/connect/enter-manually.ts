import { router } from 'expo-router';

/** The form opens over Overview, so that saving leads to the score and not back to the banks. */
export function enterManually(lender?: string): void {
  router.dismissTo('/');
  router.push({ pathname: '/loans/new', params: lender ? { lender } : {} });
}
