import { useState } from 'react';

import type { IconComponent } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { OptionSheet, type Option } from '../../ui/option-sheet';

type ChoiceRowProps<Value> = {
  icon: IconComponent;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function ChoiceRow<Value extends string>({
  icon,
  title,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        selectedValue={value}
        onSelect={onChange}
      />
    </>
  );
}
