import {getIn, type FormikValues} from 'formik';
import {StyleSheet} from 'react-native';
import type {SchemaForm} from '../../../Hooks/useSchemaForm';
import EditorField, {type EditorFieldProps} from './EditorField';

interface ListFieldProps<Values extends FormikValues> extends EditorFieldProps {
  form: SchemaForm<Values>;
  path: keyof Values & string;
  /** No name holds a comma, so one starts the next line. */
  commas?: boolean;
}

/** A list of names, one to a line. */
const ListField = <Values extends FormikValues>({
  form,
  path,
  commas,
  ...rest
}: ListFieldProps<Values>) => {
  const names: string[] = getIn(form.values, path);
  const paths = [path, ...names.map((_name, at) => `${path}[${at}]`)];
  const separator = commas ? /[\n,，、|] ?/ : '\n';
  return (
    <EditorField
      multiline
      style={!rest.placeholder && styles.short}
      value={names.join('\n')}
      error={paths.map(form.errorAt).find(Boolean)}
      onChangeText={text =>
        form.setFieldValue(path, text ? text.split(separator) : [])
      }
      {...rest}
    />
  );
};

const styles = StyleSheet.create({short: {minHeight: 84}});

export default ListField;
