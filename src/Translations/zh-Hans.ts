import messages from '../../core/messages/zh-Hans';
import common from './zh-Hans/common';
import favourites from './zh-Hans/favourites';
import maintain from './zh-Hans/maintain';
import me from './zh-Hans/me';
import reports from './zh-Hans/reports';
import scores from './zh-Hans/scores';
import signIn from './zh-Hans/signIn';
import songs from './zh-Hans/songs';
import tabs from './zh-Hans/tabs';
import tools from './zh-Hans/tools';
import venues from './zh-Hans/venues';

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
