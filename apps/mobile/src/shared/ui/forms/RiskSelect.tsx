import { RISK_TOLERANCES, type RiskTolerance } from '@mortgage-review/core';

import { useCommonTexts } from '@/shared/lib/i18n';

import { Select } from './Select';
import type { SelectProps } from './select-props';

export function RiskSelect(props: Omit<SelectProps<RiskTolerance>, 'label' | 'options'>) {
  const t = useCommonTexts();
  const options = RISK_TOLERANCES.map((value) => ({ value, label: t(`risk.${value}`) }));
  return <Select label={t('risk.label')} options={options} {...props} />;
}
