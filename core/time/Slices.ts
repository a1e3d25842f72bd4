import {pause} from './Pause';

const SLICE_MS = 10;

export type SlicedLoop = <Item>(
  items: readonly Item[],
  work: (item: Item) => void,
) => Promise<void>;

/** Makes a `forEach` for one long job, which lets touches and frames through. */
export const createSlicedLoop = (itemsPerCheck = 16): SlicedLoop => {
  let sliceStart = Date.now();
  return async (items, work) => {
    for (let start = 0; start < items.length; start += itemsPerCheck) {
      if (Math.abs(Date.now() - sliceStart) >= SLICE_MS) {
        await pause();
        sliceStart = Date.now();
      }
      items.slice(start, start + itemsPerCheck).forEach(work);
    }
  };
};
