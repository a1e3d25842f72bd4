import messages from '../../core/messages/en';
import common from './en/common';
import me from './en/me';
import songs from './en/songs';
import tabs from './en/tabs';
import venues from './en/venues';

export default {
  common,
  me,
  messages,
  songs,
  tabs,
  venues,
};
