import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Icon, type IconComponent } from './icon';
import { ListGroup } from './list-group';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  isDestructive?: boolean;
};

type OptionSheetProps<Value> = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  options: readonly Option<Value>[];
  /** When omitted, the options are actions instead of radio buttons. */
  selectedValue?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
};

export function OptionSheet<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const isRadioGroup = selectedValue !== undefined;

  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map((option) => {
          const isSelected = option.value === selectedValue;
          return (
            <ListRow
              key={String(option.value)}
              role={isRadioGroup ? 'radio' : 'button'}
              isChecked={isRadioGroup ? isSelected : undefined}
              title={option.label}
              isTitleBold={isSelected}
              titleColor={option.isDestructive ? 'danger' : undefined}
              subtitle={option.description}
              icon={option.icon}
              leading={option.leading}
              trailing={isSelected && <Icon icon={CheckIcon} color="accent" strokeWidth={2.6} />}
              onPress={() => {
                sheetProps.onClose();
                onSelect(option.value);
              }}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
