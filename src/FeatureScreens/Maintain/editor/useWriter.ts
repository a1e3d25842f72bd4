import {nanoid} from '@reduxjs/toolkit';
import get from 'lodash/get';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import {useState} from 'react';
import type {FeedKind} from '../../../../core/catalogue/Feed';
import {atMost} from '../../../../core/time/Pause';
import {refusalOf} from '../../../../features/api/ApiError';
import type {ApiRequest} from '../../../../features/api/CallBackend';
import {syncFeed} from '../../../../features/catalogue/CatalogueThunks';
import {useWriteRecordMutation} from '../../../../features/maintain/EditApi';
import type {Editable} from '../../../../features/maintain/forms/RecordForm';
import {useAppDispatch} from '../../../../redux/hooks';

// A save shows in the lists before the editor closes, unless a long download is ahead of it.
const LONGEST_SYNC_WAIT_MS = 2000;

interface Writer {
  add: (path: string, body: unknown) => Promise<Editable>;
  change: (record: Editable, body: unknown) => Promise<Editable>;
  remove: (record: Editable) => Promise<void>;
  /** A save of this went unanswered. */
  mayHaveAdded: (body: unknown) => boolean;
}

const statusOf = (error: unknown): number => refusalOf(error)?.status ?? 500;

export const isOutdated = (error: unknown): boolean =>
  [404, 409].includes(statusOf(error));

/** One form's writes. However often a save is tried, it is done once. */
const useWriter = (kind: {feed: FeedKind; path: string}): Writer => {
  const dispatch = useAppDispatch();
  const [writeRecord] = useWriteRecordMutation();
  const [formKey] = useState(() => nanoid());
  const [unanswered] = useState<{key: string; body: unknown}[]>([]);

  const pathOf = ({id}: Editable): string =>
    `${kind.path}/${encodeURIComponent(id)}`;

  const putting = (record: Editable, body: unknown): ApiRequest => ({
    method: 'PUT',
    path: pathOf(record),
    body: {...(body as object), revision: record.revision},
  });

  const save = async (
    request: ApiRequest,
    body: unknown,
    key = formKey,
  ): Promise<Editable> => {
    const {data, error} = await writeRecord({...request, sendKey: key});
    if (!data) {
      if (statusOf(error) >= 500) {
        unanswered.push({key, body});
      }
      throw error;
    }
    // The answer can be to an earlier try, which lacks what was typed since.
    const since = pickBy(body as object, (value, field) =>
      unanswered.some(tried => !isEqual(get(tried.body, field), value)),
    );
    const repeated = unanswered.some(tried => tried.key === key);
    return repeated && !isEmpty(since)
      ? save(putting(data, since), body, `${key}+`)
      : data;
  };

  /** A write that timed out may have landed, so every outcome syncs. */
  const thenSync = async <Result>(
    writing: Promise<Result>,
  ): Promise<Result> => {
    try {
      const result = await writing;
      await atMost(LONGEST_SYNC_WAIT_MS, dispatch(syncFeed(kind.feed)));
      return result;
    } catch (error) {
      const synced = dispatch(syncFeed(kind.feed));
      if (isOutdated(error)) {
        await synced;
      }
      throw error;
    }
  };

  const remove = async (record: Editable): Promise<void> => {
    const {error} = await writeRecord({
      method: 'DELETE',
      path: pathOf(record),
      params: {revision: record.revision},
    });
    if (error && statusOf(error) !== 404) {
      throw error;
    }
  };

  return {
    add: (path, body) => thenSync(save({method: 'POST', path, body}, body)),
    change: (record, body) => thenSync(save(putting(record, body), body)),
    remove: record => thenSync(remove(record)),
    mayHaveAdded: body => unanswered.some(tried => isEqual(tried.body, body)),
  };
};

export default useWriter;
