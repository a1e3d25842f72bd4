import {useTranslation} from 'react-i18next';
import {
  selectSignedIn,
  selectUser,
} from '../../../features/session/SessionSlice';
import {useAppSelector} from '../../../redux/hooks';
import Page from '../../UIElements/Page';
import PageScroll from '../../UIElements/PageScroll';
import DraftList from '../../UIElements/reports/DraftList';
import Skeleton from '../../UIElements/Skeleton';
import TabHeader from '../../UIElements/TabHeader';
import AccountSection from './components/AccountSection';
import ActivityLinks from './components/ActivityLinks';
import AppSection from './components/AppSection';
import GuestCard from './components/GuestCard';
import ProfileCard from './components/ProfileCard';
import ThemePicker from './components/ThemePicker';

const MeScreen = () => {
  const {t} = useTranslation();
  const signedIn = useAppSelector(selectSignedIn);
  const user = useAppSelector(selectUser);
  return (
    <Page>
      <TabHeader eyebrow={t('me.eyebrow')} title={t('tabs.Me')} />
      {/* Signing in or out starts again from the top. */}
      <PageScroll key={String(signedIn)}>
        {!signedIn && <GuestCard />}
        {signedIn &&
          (user ? <ProfileCard user={user} /> : <Skeleton rows={1} />)}
        <ActivityLinks />
        <DraftList />
        <ThemePicker />
        <AppSection />
        {signedIn && <AccountSection />}
      </PageScroll>
    </Page>
  );
};

export default MeScreen;
