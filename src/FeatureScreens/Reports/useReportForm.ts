import {nanoid} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {reportSchema} from '../../../core/reports/ReportSchema';
import {refusalOf} from '../../../features/api/ApiError';
import {linkOf, type Draft} from '../../../features/reports/Draft';
import {draftCleared, draftEdited} from '../../../features/reports/DraftsSlice';
import {useSendReportMutation} from '../../../features/reports/ReportsApi';
import {useAppDispatch} from '../../../redux/hooks';
import type {LocalFile} from '../../../services/LocalFile';
import useSchemaForm, {type SchemaForm} from '../../Hooks/useSchemaForm';
import useToast from '../../Hooks/useToast';
import {useServices} from '../../Providers/ServicesProvider';

type Change = (draft: Draft) => Partial<Draft>;

export interface ReportForm extends SchemaForm<Draft> {
  edit: (change: Change) => void;
  /** Of the upload, from 0 to 1. */
  progress: number;
}

/** A form over a draft, which is saved at each change and cleared once sent. */
const useReportForm = (start: Draft, onSent: () => void): ReportForm => {
  const {t} = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const {imagePicking} = useServices();
  const [sendReport] = useSendReportMutation();
  const [progress, setProgress] = useState(0);

  const form: SchemaForm<Draft> = useSchemaForm({
    schema: reportSchema,
    initialValues: start,
    onSubmit: async input => {
      const {images, sendKey} = values;
      setProgress(0);
      if (await dropLostImages(images)) {
        return;
      }
      const {error} = await sendReport({
        ...input,
        targetId: linkOf(values)?.id,
        images,
        sendKey,
        onProgress: setProgress,
      });
      if (!error) {
        dispatch(draftCleared(sendKey));
        onSent();
      } else if (refusalOf(error)?.status !== 401) {
        // A 401 opens sign-in, after which its message would no longer be true.
        throw error;
      }
    },
  });
  const {values, submitCount, setFormikState, validateForm} = form;

  const edit = useCallback(
    (change: Change): void => {
      const sendKey = nanoid();
      setFormikState(state => {
        const draft = {...state.values, ...change(state.values)};
        // A tap that changes nothing must not turn a retry into a second report.
        return isEqual(draft, state.values)
          ? state
          : {...state, status: undefined, values: {...draft, sendKey}};
      });
    },
    [setFormikState],
  );

  // The system may purge a picked file at any time.
  const dropLostImages = useCallback(
    async (images: LocalFile[]): Promise<boolean> => {
      const found = await Promise.all(images.map(imagePicking.exists));
      const lost = images.filter((_, at) => !found[at]).map(({uri}) => uri);
      if (lost.length) {
        toast.show(
          'danger',
          t('reports.form.picturesLost', {count: lost.length}),
        );
        edit(draft => ({
          images: draft.images.filter(({uri}) => !lost.includes(uri)),
        }));
      }
      return lost.length > 0;
    },
    [edit, imagePicking, t, toast],
  );

  useEffect(() => {
    dropLostImages(start.images);
  }, [dropLostImages, start.images]);

  useEffect(() => {
    dispatch(draftEdited({...values, ownerId: start.ownerId}));
  }, [dispatch, start.ownerId, values]);

  // Errors show only after a try to send, so earlier keystrokes skip the check.
  useEffect(() => {
    if (submitCount) {
      validateForm(values);
    }
  }, [submitCount, validateForm, values]);

  return {...form, edit, progress};
};

export default useReportForm;
