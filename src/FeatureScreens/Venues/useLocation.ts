import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {distanceKm} from '../../../core/venues/Geography';
import {
  positionChosen,
  positionDenied,
  positionFound,
  selectPosition,
} from '../../../features/venues/OriginSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import type {PositionResult} from '../../../services/PositionService';
import useForeground from '../../Hooks/useForeground';
import {useServices} from '../../Providers/ServicesProvider';

// A fix wanders this much while the phone lies still.
const JITTER_KM = 0.02;

type Outcome = PositionResult['status'];

export interface Location {
  /** Of the latest finished try; null before the first. */
  outcome: Outcome | null;
  /** The player could not be found, and has not searched a place instead. */
  lost: boolean;
  /** Finds the player and makes their position the origin. */
  follow: () => Promise<Outcome>;
  /** Keeps a fix that is still to come from replacing a newer origin. */
  stopFollowing: () => void;
  openSettings: () => Promise<void>;
}

/**
 * Finds the player at start, on request and on each return to the app.
 * `onFollowed` is called when their position has become the origin.
 */
const useLocation = (onFollowed: () => void): Location => {
  const dispatch = useAppDispatch();
  const {position, links} = useServices();
  const known = useAppSelector(selectPosition);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [searched, setSearched] = useState(false);
  const pending = useRef<Promise<Outcome> | null>(null);
  const following = useRef(false);
  // Android's permission prompt itself ends in a return to the app, so asking
  // again after a denial would never stop.
  const askOnReturn = useRef(false);

  const locate = (): Promise<Outcome> => {
    pending.current ??= position.locate().then(result => {
      if (result.status === 'denied') {
        dispatch(positionDenied());
      } else if (result.status === 'found') {
        if (!known || distanceKm(known, result.point) > JITTER_KM) {
          dispatch(positionFound(result.point));
        }
        if (following.current) {
          following.current = false;
          dispatch(positionChosen());
          setSearched(false);
          onFollowed();
        }
      }
      pending.current = null;
      askOnReturn.current = result.status !== 'denied';
      setOutcome(result.status);
      return result.status;
    });
    return pending.current;
  };

  const follow = (): Promise<Outcome> => {
    following.current = true;
    return locate();
  };

  const handleStart = useEffectEvent(follow);
  useEffect(() => {
    handleStart();
  }, []);
  useForeground(() => askOnReturn.current && locate());

  return {
    outcome,
    lost: !searched && (outcome === 'denied' || outcome === 'unavailable'),
    follow,
    stopFollowing: () => {
      following.current = false;
      setSearched(true);
    },
    openSettings: () => {
      askOnReturn.current = true;
      return links.openSettings();
    },
  };
};

export default useLocation;
