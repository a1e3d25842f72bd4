import messages from '../../core/messages/zh-Hant';
import common from './zh-Hant/common';
import favourites from './zh-Hant/favourites';
import maintain from './zh-Hant/maintain';
import me from './zh-Hant/me';
import reports from './zh-Hant/reports';
import scores from './zh-Hant/scores';
import signIn from './zh-Hant/signIn';
import songs from './zh-Hant/songs';
import tabs from './zh-Hant/tabs';
import tools from './zh-Hant/tools';
import venues from './zh-Hant/venues';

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
