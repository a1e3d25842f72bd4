import messages from '../../core/messages/en';
import common from './en/common';
import me from './en/me';
import scores from './en/scores';
import songs from './en/songs';
import tabs from './en/tabs';
import venues from './en/venues';

export default {
  common,
  me,
  messages,
  scores,
  songs,
  tabs,
  venues,
};
