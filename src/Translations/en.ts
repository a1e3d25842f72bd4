import messages from '../../core/messages/en';
import common from './en/common';
import me from './en/me';
import tabs from './en/tabs';
import venues from './en/venues';

export default {
  common,
  me,
  messages,
  tabs,
  venues,
};
