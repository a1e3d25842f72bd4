import accounts from './zh-Hant/accounts';
import cabinet from './zh-Hant/cabinet';
import catalogue from './zh-Hant/catalogue';
import device from './zh-Hant/device';
import errors from './zh-Hant/errors';
import fields from './zh-Hant/fields';
import imports from './zh-Hant/imports';
import reports from './zh-Hant/reports';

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
