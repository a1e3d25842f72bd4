import FieldFrame, {type FieldFrameProps} from './FieldFrame';
import TextBox, {type TextBoxProps} from './TextBox';

interface FieldProps extends TextBoxProps, Omit<FieldFrameProps, 'children'> {}

const Field = ({label, aside, hint, error, ...rest}: FieldProps) => (
  <FieldFrame label={label} aside={aside} hint={hint} error={error}>
    <TextBox
      aria-label={label}
      accessibilityHint={error ?? hint}
      invalid={!!error}
      {...rest}
    />
  </FieldFrame>
);

export default Field;
