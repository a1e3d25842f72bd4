import type {ComponentProps} from 'react';
import Field from '../../../UIElements/Field';
import {FaultSpot} from '../editor/FaultScroll';

export type EditorFieldProps = ComponentProps<typeof Field>;

/** Names and codes are typed here, so the keyboard corrects nothing. */
const EditorField = (field: EditorFieldProps) => (
  <FaultSpot faulty={!!field.error}>
    {/* iOS lifts a multiline field above the keyboard only if it cannot scroll. */}
    <Field autoCorrect={false} scrollEnabled={!field.multiline} {...field} />
  </FaultSpot>
);

export default EditorField;
