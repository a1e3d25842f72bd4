import accounts from './ko/accounts';
import cabinet from './ko/cabinet';
import catalogue from './ko/catalogue';
import device from './ko/device';
import errors from './ko/errors';
import fields from './ko/fields';
import imports from './ko/imports';
import reports from './ko/reports';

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
