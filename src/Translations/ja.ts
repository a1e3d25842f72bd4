import messages from '../../core/messages/ja';
import common from './ja/common';
import favourites from './ja/favourites';
import maintain from './ja/maintain';
import me from './ja/me';
import reports from './ja/reports';
import scores from './ja/scores';
import signIn from './ja/signIn';
import songs from './ja/songs';
import tabs from './ja/tabs';
import tools from './ja/tools';
import venues from './ja/venues';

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
