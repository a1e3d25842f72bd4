import messages from '../../core/messages/ko';
import common from './ko/common';
import favourites from './ko/favourites';
import maintain from './ko/maintain';
import me from './ko/me';
import reports from './ko/reports';
import scores from './ko/scores';
import signIn from './ko/signIn';
import songs from './ko/songs';
import tabs from './ko/tabs';
import tools from './ko/tools';
import venues from './ko/venues';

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
