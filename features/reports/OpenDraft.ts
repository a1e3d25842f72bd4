import {nanoid} from '@reduxjs/toolkit';
import type {ReportCategory} from '../../core/reports/Report';
import type {AppThunk} from '../../redux/store';
import {selectGamesById} from '../catalogue/CatalogueSelectors';
import {selectUserId} from '../session/SessionSlice';
import {linkOf, linksTo, type Draft} from './Draft';
import {selectDrafts} from './DraftsSlice';
import {selectLinkedRecord} from './LinkedRecord';

/** What the Report Form is opened for. */
export interface DraftSubject {
  category?: ReportCategory;
  targetId?: string;
  draftId?: string;
}

export const newDraft =
  ({category = 'venue', targetId}: DraftSubject): AppThunk<Draft> =>
  (_dispatch, getState) => {
    const state = getState();
    return {
      id: nanoid(),
      sendKey: nanoid(),
      ownerId: selectUserId(state),
      openedFor: targetId ?? null,
      category,
      links: linksTo(
        selectLinkedRecord(state, targetId),
        selectGamesById(state),
      ),
      body: '',
      images: [],
    };
  };

const isAbout = (draft: Draft, {draftId, targetId}: DraftSubject): boolean => {
  if (draftId) {
    return draft.id === draftId;
  }
  return targetId
    ? (linkOf(draft)?.id ?? draft.openedFor) === targetId
    : draft.openedFor === null;
};

/** The draft that the player left on this subject, or else a new one. */
export const openDraft =
  (subject: DraftSubject): AppThunk<Draft> =>
  (dispatch, getState) =>
    selectDrafts(getState()).find(draft => isAbout(draft, subject)) ??
    dispatch(newDraft(subject));
