import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import type { Option } from './Option';
import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value extends string> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
}

/** A single choice; selecting an option closes the sheet. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option, index) => (
          <Fragment key={option.value}>
            {index > 0 && <Divider />}
            <RadioRow
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
