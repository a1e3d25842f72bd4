import accounts from './en/accounts';
import cabinet from './en/cabinet';
import catalogue from './en/catalogue';
import device from './en/device';
import errors from './en/errors';
import fields from './en/fields';
import imports from './en/imports';
import reports from './en/reports';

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
