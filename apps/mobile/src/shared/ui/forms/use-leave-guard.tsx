import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { useCommonTexts } from '@/shared/lib/i18n';
import { useBrowserGuard } from '@/shared/lib/navigation';

import { ConfirmDialog } from '../components/ConfirmDialog';

/** For a form with live `values`: fresh data fills only the fields that have not been typed in. */
export const KEEP_TYPING = {
  keepDirtyValues: true,
  keepTouched: true,
  keepErrors: true,
  keepIsSubmitted: true,
};

/** A list of parts keeps its nested objects when nothing in them is marked. */
const hasMark = (marks: unknown): boolean =>
  marks instanceof Object ? Object.values(marks).some(hasMark) : marks === true;

interface LeaveGuard {
  /** The question, to be rendered in the screen. */
  dialog: ReactNode;
  /** Navigates with no question, once the typing is saved. */
  leave: (navigate: () => void) => void;
}

/** Asks before unsaved typing is lost, whether by a button, a swipe or the system's Back. */
export function useLeaveGuard({ formState }: { formState: { dirtyFields: object } }): LeaveGuard {
  const t = useCommonTexts();
  const navigation = useNavigation();
  const [held, setHeld] = useState<() => void>();
  const [exit, setExit] = useState<() => void>();
  const guarding = hasMark(formState.dirtyFields) && !exit;

  const ask = useCallback((proceed: () => void) => setHeld(() => proceed), []);
  usePreventRemove(guarding, ({ data }) => ask(() => navigation.dispatch(data.action)));
  useBrowserGuard(guarding, ask);
  useEffect(() => exit?.(), [exit]);

  const leave = (navigate: () => void) => setExit(() => () => void navigate());

  const dialog = (
    <ConfirmDialog
      danger
      visible={guarding && held !== undefined}
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keep')}
      onConfirm={() => held && leave(held)}
      onCancel={() => setHeld(undefined)}
    />
  );
  return { dialog, leave };
}
