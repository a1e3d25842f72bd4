import {useState} from 'react';
import type {ScorePortal} from '../../../core/portals/ScorePortal';
import {portalChosen} from '../../../features/portals/PortalsSlice';
import {useAppDispatch} from '../../../redux/hooks';
import Page from '../../UIElements/Page';
import BrowserContainer from './BrowserContainer';
import PortalListView from './PortalListView';

/** The browser opens inside the tab, so its session outlives a visit to another. */
const ScoresScreen = () => {
  const dispatch = useAppDispatch();
  const [portal, setPortal] = useState<ScorePortal | null>(null);

  const handleChoose = (chosen: ScorePortal): void => {
    setPortal(chosen);
    dispatch(portalChosen(chosen.key));
  };

  return (
    <Page>
      {portal ? (
        <BrowserContainer
          portal={portal}
          onSwitch={handleChoose}
          onClose={() => setPortal(null)}
        />
      ) : (
        <PortalListView onChoose={handleChoose} />
      )}
    </Page>
  );
};

export default ScoresScreen;
