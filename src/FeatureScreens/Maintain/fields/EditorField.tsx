import type {ComponentProps} from 'react';
import Field from '../../../UIElements/Field';
import {FaultSpot} from '../editor/FaultScroll';

export interface EditorFieldProps extends ComponentProps<typeof Field> {
  /** Its share of a FieldRow. */
  flex?: number;
}

/** Names and codes are typed here, so the keyboard corrects nothing. */
const EditorField = ({flex, ...rest}: EditorFieldProps) => (
  <FaultSpot faulty={!!rest.error} style={{flex}}>
    {/* iOS lifts a multiline field above the keyboard only if it cannot scroll. */}
    <Field autoCorrect={false} scrollEnabled={!rest.multiline} {...rest} />
  </FaultSpot>
);

export default EditorField;
