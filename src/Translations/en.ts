import messages from '../../core/messages/en';
import common from './en/common';
import favourites from './en/favourites';
import maintain from './en/maintain';
import me from './en/me';
import reports from './en/reports';
import scores from './en/scores';
import signIn from './en/signIn';
import songs from './en/songs';
import tabs from './en/tabs';
import tools from './en/tools';
import venues from './en/venues';

export default {
  common,
  favourites,
  maintain,
  me,
  messages,
  reports,
  scores,
  signIn,
  songs,
  tabs,
  tools,
  venues,
};
