import {
  getIn,
  setIn,
  useFormik,
  type FormikErrors,
  type FormikValues,
} from 'formik';
import {useState} from 'react';
import type {AnySchema, InferType} from 'yup';
import type {Message} from '../../core/messages/Message';
import {validate} from '../../core/validation/Validate';
import {describeError, refusalOf} from '../../features/api/ApiError';
import useSay from './useSay';

interface SchemaFormOptions<Values, Schema extends AnySchema> {
  schema: Schema;
  initialValues: Values;
  /** Gets the cast values. What it rejects with is shown in the form. */
  onSubmit: (input: InferType<Schema>) => Promise<unknown>;
}

export interface FieldBinding {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export type SchemaForm<Values extends FormikValues> = ReturnType<
  typeof useFormik<Values>
> & {
  /** Why the latest submit failed. */
  failure: string | undefined;
  errorAt: (path: string) => string | undefined;
  /** The props that tie a Field to a path. */
  bind: (path: string) => FieldBinding;
};

/** Formik over a core schema. Errors show from the first try to submit. */
const useSchemaForm = <Values extends FormikValues, Schema extends AnySchema>({
  schema,
  initialValues,
  onSubmit,
}: SchemaFormOptions<Values, Schema>): SchemaForm<Values> => {
  const say = useSay();
  const [tried, setTried] = useState(false);

  const toErrors = (
    faults: Record<string, string | Message>,
  ): FormikErrors<Values> =>
    Object.entries(faults).reduce(
      (errors, [path, fault]) => setIn(errors, path, say(fault)),
      {},
    );

  const form = useFormik<Values>({
    initialValues,
    validateOnChange: tried,
    validate: values => {
      const checked = validate(schema, values);
      return checked.ok ? {} : toErrors(checked.faults);
    },
    onSubmit: async (values, {setErrors, setStatus}) => {
      setStatus(undefined);
      try {
        await onSubmit(schema.cast(values, {stripUnknown: true}));
      } catch (error) {
        setErrors(toErrors(refusalOf(error)?.fields ?? {}));
        setStatus(say(describeError(error)));
      }
    },
  });
  if (form.submitCount > 0 && !tried) {
    setTried(true);
  }

  const errorAt = (path: string): string | undefined => {
    const error: unknown = getIn(form.errors, path);
    return form.submitCount > 0 && typeof error === 'string'
      ? error
      : undefined;
  };

  return {
    ...form,
    failure: form.status,
    errorAt,
    bind: path => ({
      value: String(getIn(form.values, path) ?? ''),
      error: errorAt(path),
      onChangeText: text => form.setFieldValue(path, text),
    }),
  };
};

export default useSchemaForm;
