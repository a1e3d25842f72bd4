import device from './en/device';
import errors from './en/errors';
import fields from './en/fields';

export default {
  device,
  errors,
  fields,
};
