import accounts from './en/accounts';
import device from './en/device';
import errors from './en/errors';
import fields from './en/fields';

export default {
  accounts,
  device,
  errors,
  fields,
};
