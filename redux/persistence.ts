import {showStorageFull} from '../features/toast/ToastSlice';
import type {StorageService} from '../services/StorageService';
import {SAVED_SLICES, type SavedSlice} from './savedSlices';
import type {AppStore, RootState} from './store';

/** A damaged slice starts afresh and takes no other with it. */
const decode = ({format, schema}: SavedSlice, text: string | null): unknown => {
  try {
    const saved: {format: number; state: unknown} = JSON.parse(text ?? '');
    return saved.format === format
      ? schema.validateSync(saved.state)
      : undefined;
  } catch {
    return undefined;
  }
};

export const readSavedState = async (
  storage: StorageService,
): Promise<Partial<RootState>> => {
  const texts = await storage.getMany(SAVED_SLICES.map(slice => slice.name));
  return Object.fromEntries(
    SAVED_SLICES.map(slice => [slice.name, decode(slice, texts[slice.name])]),
  );
};

/** Writes each change at once, one write at a time. A failed one goes with the next. */
export const keepStateSaved = (
  store: AppStore,
  storage: StorageService,
): void => {
  let saved = store.getState();
  let tried = saved;
  let writing = false;

  const write = async (): Promise<void> => {
    const state = store.getState();
    if (
      writing ||
      SAVED_SLICES.every(({name}) => state[name] === tried[name])
    ) {
      return;
    }
    const failing = tried !== saved;
    tried = state;
    writing = true;
    try {
      const changed = SAVED_SLICES.filter(
        ({name}) => state[name] !== saved[name],
      );
      await storage.setMany(
        Object.fromEntries(
          changed.map(({name, format, part}) => [
            name,
            JSON.stringify({format, state: part?.(state) ?? state[name]}),
          ]),
        ),
      );
      saved = state;
    } catch {
      if (!failing) {
        store.dispatch(showStorageFull());
      }
    }
    writing = false;
    write();
  };
  store.subscribe(write);
};
