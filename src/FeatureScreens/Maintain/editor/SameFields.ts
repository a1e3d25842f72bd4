import type {FormikValues} from 'formik';
import isEqual from 'lodash/isEqual';
import {shallowEqual} from 'react-redux';
import type {SchemaForm} from '../../../Hooks/useSchemaForm';

/**
 * A comparison for `memo`, so that a keystroke does not draw the whole form. The
 * part must read no other fields than those named.
 */
export const sameFields =
  (...names: string[]) =>
  <Values extends FormikValues>(
    {form: was, ...wasRest}: {form: SchemaForm<Values>},
    {form: now, ...nowRest}: {form: SchemaForm<Values>},
  ): boolean =>
    was.submitCount === now.submitCount &&
    shallowEqual(wasRest, nowRest) &&
    names.every(
      name =>
        was.values[name] === now.values[name] &&
        isEqual(was.errors[name], now.errors[name]),
    );
