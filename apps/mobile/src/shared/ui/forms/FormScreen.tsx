import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommonTexts } from '@/shared/lib/i18n';

import { Button, ButtonRow } from '../components/Button';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';
import { type DetailProps, DetailScreen } from '../screens/shells';
import { scalable, space } from '../theme';
import type { Submission } from './use-submit';

interface Props extends Omit<DetailProps, 'footer'> {
  submission: Submission;
  submitLabel?: string;
}

export function FormScreen({ submission, submitLabel, ...screen }: Props) {
  const t = useCommonTexts();
  const footer = (
    <>
      {submission.failure !== undefined && <Notice mood="error" text={submission.failure} />}
      <ButtonRow>
        <Button label={submitLabel ?? t('save')} busy={submission.busy} onPress={submission.submit} />
      </ButtonRow>
    </>
  );
  return <DetailScreen leave="close" footer={footer} {...screen} />;
}

export function FieldCard({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Card title={title} style={styles.fields}>
      {children}
    </Card>
  );
}

/** Fields side by side, or stacked where an amount would not fit. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((field, at) => (
        <View key={isValidElement(field) ? field.key : at} style={styles.cell}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(144) },
});
