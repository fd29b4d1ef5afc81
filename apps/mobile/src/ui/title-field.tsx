import { MAX_TITLE_LENGTH } from '@campus/domain/events/calendar-event';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from './form-text-field';
import { HueBar } from './hue-bar';
import { ListGroup } from './list-group';
import type { Tint } from './theme';

type TitleFieldProps<Values extends FieldValues> = Pick<
  FormTextFieldProps<Values>,
  'control' | 'name' | 'label' | 'autoFocus'
> & { tint: Tint };

/** The first card of an editor: the item's title beside its colour. */
export function TitleField<Values extends FieldValues>({
  tint,
  ...fieldProps
}: TitleFieldProps<Values>) {
  return (
    <ListGroup>
      <FormTextField
        {...fieldProps}
        variant="headerTitle"
        leading={<HueBar hue={tint} />}
        lengthLimit={MAX_TITLE_LENGTH}
        enterKeyHint="done"
      />
    </ListGroup>
  );
}
