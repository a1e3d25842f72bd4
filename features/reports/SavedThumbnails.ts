import noop from 'lodash/noop';
import type {AppStore, AppThunk, RootState} from '../../redux/store';
import type {StorageService} from '../../services/StorageService';

const PREFIX = 'thumbnails/';

const ownKeys = ({sentReports}: RootState): string[] =>
  sentReports.reports?.flatMap(report => report.imageKeys) ?? [];

export const readThumbnail =
  (key: string): AppThunk<Promise<string | null>> =>
  (_dispatch, _getState, {services}) =>
    services.cache.getMany([PREFIX + key]).then(
      saved => saved[PREFIX + key],
      () => null,
    );

/** Saves it only if it is of one of the player's own reports. */
export const saveThumbnail =
  (key: string, uri: string): AppThunk =>
  (_dispatch, getState, {services}) => {
    if (ownKeys(getState()).includes(key)) {
      services.cache.setMany({[PREFIX + key]: uri}).catch(noop);
    }
  };

/** A saved thumbnail goes when its report does, by deletion or by sign-out. */
export const keepThumbnailsSwept = (
  {getState, subscribe}: AppStore,
  cache: StorageService,
): void => {
  const sweep = async (): Promise<void> => {
    const names = await cache.getAllKeys();
    const used = new Set(ownKeys(getState()).map(key => PREFIX + key));
    await cache.removeMany(
      names.filter(name => name.startsWith(PREFIX) && !used.has(name)),
    );
  };
  let swept: unknown;
  subscribe(() => {
    if (getState().sentReports !== swept) {
      swept = getState().sentReports;
      sweep().catch(noop);
    }
  });
};
