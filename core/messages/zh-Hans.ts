import accounts from './zh-Hans/accounts';
import cabinet from './zh-Hans/cabinet';
import catalogue from './zh-Hans/catalogue';
import device from './zh-Hans/device';
import errors from './zh-Hans/errors';
import fields from './zh-Hans/fields';
import imports from './zh-Hans/imports';
import reports from './zh-Hans/reports';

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
