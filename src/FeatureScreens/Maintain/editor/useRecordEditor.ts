import type {FormikValues} from 'formik';
import isEqual from 'lodash/isEqual';
import {useRef, useState} from 'react';
import {mergeEdits} from '../../../../core/editing/Merge';
import {pause} from '../../../../core/time/Pause';
import {refusalOf} from '../../../../features/api/ApiError';
import {syncFeed} from '../../../../features/catalogue/CatalogueThunks';
import {
  useWriteRecordMutation,
  type Saved,
} from '../../../../features/maintain/EditApi';
import type {
  Editable,
  RecordForm,
} from '../../../../features/maintain/forms/RecordForm';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import type {RootState} from '../../../../redux/store';
import type {BackendRequest} from '../../../../services/BackendService';
import useSchemaForm, {type SchemaForm} from '../../../Hooks/useSchemaForm';

// A save shows in the lists before the editor closes, unless a long download is ahead of it.
const LONGEST_SYNC_WAIT_MS = 2000;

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

const isOutdated = (error: unknown): boolean =>
  [404, 409].includes(refusalOf(error)?.status ?? 0);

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
  onDone: (outcome: 'created' | 'saved' | 'deleted', record: Saved) => void,
): Editor<Item, Values> => {
  const dispatch = useAppDispatch();
  const [writeRecord] = useWriteRecordMutation();
  const stored = useAppSelector(state => select?.(state));
  const [initialValues] = useState(() =>
    stored ? kind.toValues(stored) : (create?.blank as Values),
  );
  const [reviewed, review] = useState<Item>();
  const [warning, setWarning] = useState<string>();
  const [written, setWritten] = useState(false);
  const overruled = useRef<string>(undefined);

  const latest = (): Item | undefined =>
    dispatch((_dispatch, getState) => select?.(getState()));
  const pathOf = ({id}: Item): string =>
    `${kind.path}/${encodeURIComponent(id)}`;
  const isUnseen = (record: Item): boolean =>
    !isEqual(kind.toValues(record), form.initialValues);

  const write = async (request: BackendRequest): Promise<Saved> => {
    const {data, error} = await writeRecord(request);
    // A write that timed out may have landed, so every outcome syncs.
    const synced = dispatch(syncFeed(kind.feed));
    if (error) {
      if (isOutdated(error)) {
        await synced;
      }
      throw error;
    }
    setWritten(true);
    await Promise.race([synced, pause(LONGEST_SYNC_WAIT_MS)]);
    return data as Saved;
  };

  const update = async (
    record: Item | undefined,
    body: Input,
  ): Promise<void> => {
    if (!record || isUnseen(record)) {
      return review(record);
    }
    try {
      const {revision} = record;
      await write({
        method: 'PUT',
        path: pathOf(record),
        body: {...body, revision},
      });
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
    const doubt = warn?.(body, stored);
    if (doubt && doubt !== overruled.current) {
      setWarning(doubt);
    } else if (stored) {
      // The server cannot tell that a record without a revision is stale.
      if (stored.revision === undefined) {
        await dispatch(syncFeed(kind.feed));
      }
      await update(latest(), body);
    } else if (create) {
      onDone('created', await write({method: 'POST', path: create.path, body}));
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
      const params = {revision: stored.revision};
      await write({method: 'DELETE', path: pathOf(stored), params});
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

  return {
    form,
    stored,
    meanwhile: (!written && meanwhile) || null,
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
