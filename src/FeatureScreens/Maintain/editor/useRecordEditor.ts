import type {FormikValues} from 'formik';
import isEqual from 'lodash/isEqual';
import {useLayoutEffect, useRef, useState} from 'react';
import {mergeEdits} from '../../../../core/editing/Merge';
import type {
  Editable,
  RecordForm,
} from '../../../../features/maintain/forms/RecordForm';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import type {RootState} from '../../../../redux/store';
import useSchemaForm, {type SchemaForm} from '../../../Hooks/useSchemaForm';
import useWriter, {isOutdated} from './useWriter';

export interface EditorOptions<Item extends Editable, Values, Input> {
  kind: RecordForm<Item, Values, Input>;
  /** The stored record; left out for a new one. */
  select?: (state: RootState) => Item | undefined;
  /** Left out where there can be no new record. */
  create?: {path: string; blank: Values};
  /** A doubt about the input, to be confirmed before it is saved. */
  warn?: (input: Input, stored: Item | undefined) => string | undefined;
}

/** The form's values as they were opened, and the ways that they can go on. */
export interface Conflict<Values> {
  base: Values;
  theirs: Values;
  keepingMine: Values;
  takingTheirs: Values;
}

interface Editor<Item, Values extends FormikValues> {
  form: SchemaForm<Values>;
  stored: Item | undefined;
  /** What someone else did to the record while the form was open. */
  meanwhile: 'changed' | 'deleted' | null;
  conflict: Conflict<Values> | null;
  review: (theirs: Item | undefined) => void;
  resolve: (theirs: Values, joined: Values) => void;
  warning: string | undefined;
  answerWarning: (goOn: boolean) => void;
  remove: () => Promise<void>;
}

/**
 * Saves and deletes one record. A write carries the stored revision only while
 * the stored values are those that the maintainer has seen.
 */
const useRecordEditor = <
  Item extends Editable,
  Values extends FormikValues,
  Input,
>(
  {kind, select, create, warn}: EditorOptions<Item, Values, Input>,
  onDone: (outcome: 'created' | 'saved' | 'deleted', record: Editable) => void,
): Editor<Item, Values> => {
  const dispatch = useAppDispatch();
  const writer = useWriter(kind);
  const synced = useAppSelector(state => select?.(state));
  // Once a write is sent, what a sync brings may be that very write. So the form
  // keeps to the record as it was, until the server says that it is out of date.
  const [held, hold] = useState<{record?: Item}>();
  const stored = held ? held.record : synced;
  const [initialValues] = useState(() =>
    stored ? kind.toValues(stored) : (create?.blank as Values),
  );
  const [reviewed, review] = useState<Item>();
  const [warning, setWarning] = useState<string>();
  const overruled = useRef<string>(undefined);

  const latest = (): Item | undefined =>
    dispatch((_dispatch, getState) => select?.(getState()));
  const isUnseen = (record: Item): boolean =>
    !isEqual(kind.toValues(record), form.initialValues);

  const writeOver = <Result>(
    record: Item | undefined,
    writing: Promise<Result>,
  ): Promise<Result> => {
    hold({record});
    return writing.catch(error => {
      if (isOutdated(error)) {
        hold(undefined);
      }
      throw error;
    });
  };

  const update = async (
    record: Item | undefined,
    body: Input,
  ): Promise<void> => {
    if (!record || isUnseen(record)) {
      hold(undefined);
      return review(record);
    }
    try {
      await writeOver(record, writer.change(record, body));
      onDone('saved', record);
    } catch (error) {
      const newer = latest();
      if (!isOutdated(error) || newer === record) {
        throw error;
      }
      await update(newer, body);
    }
  };

  const save = async (input: Input): Promise<void> => {
    const body = kind.toBody?.(input) ?? input;
    const doubt = !writer.mayHaveAdded(body) && warn?.(body, stored);
    if (doubt && doubt !== overruled.current) {
      setWarning(doubt);
    } else if (stored) {
      await update(stored, body);
    } else if (create) {
      onDone('created', await writeOver(stored, writer.add(create.path, body)));
    }
  };

  const form = useSchemaForm({
    schema: kind.schema,
    initialValues,
    onSubmit: save,
  });

  const remove = async (): Promise<void> => {
    if (stored && isUnseen(stored)) {
      review(stored);
    } else if (stored) {
      await writeOver(stored, writer.remove(stored));
      onDone('deleted', stored);
    }
  };

  const conflictWith = (theirs: Values): Conflict<Values> => ({
    base: form.initialValues,
    theirs,
    keepingMine: mergeEdits(form.initialValues, form.values, theirs),
    takingTheirs: mergeEdits(form.initialValues, theirs, form.values),
  });

  const meanwhile = stored
    ? isUnseen(stored) && 'changed'
    : select && 'deleted';

  // With nothing typed there is nothing to reconcile.
  useLayoutEffect(() => {
    if (stored && meanwhile && !form.dirty && !form.isSubmitting && !reviewed) {
      form.resetForm({values: kind.toValues(stored)});
    }
  });

  return {
    form,
    stored: synced ?? stored,
    meanwhile: meanwhile || null,
    conflict: reviewed ? conflictWith(kind.toValues(reviewed)) : null,
    review,
    resolve: (theirs, joined) => {
      review(undefined);
      form.resetForm({values: theirs});
      form.setValues(joined);
    },
    warning,
    answerWarning: goOn => {
      setWarning(undefined);
      if (goOn) {
        overruled.current = warning;
        form.submitForm();
      }
    },
    remove,
  };
};

export default useRecordEditor;
