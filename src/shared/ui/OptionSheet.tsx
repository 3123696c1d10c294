import type { ReactElement } from 'react';
import { ActionSheet } from './ActionSheet';
import type { ListRowProps } from './ListRow';

interface OptionSheetProps<Value> {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  options: (Pick<ListRowProps, 'label' | 'description' | 'icon'> & { value: Value })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A sheet in which the user chooses one of `options`. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const actions = options.map(({ value: optionValue, ...rowProps }) => ({
    ...rowProps,
    isChecked: optionValue === value,
    onPress: () => onChange(optionValue),
  }));
  return <ActionSheet {...sheetProps} actions={actions} />;
}
