import accounts from './ja/accounts';
import cabinet from './ja/cabinet';
import catalogue from './ja/catalogue';
import device from './ja/device';
import errors from './ja/errors';
import fields from './ja/fields';
import imports from './ja/imports';
import reports from './ja/reports';

export default {
  accounts,
  cabinet,
  catalogue,
  device,
  errors,
  fields,
  imports,
  reports,
};
