import { analytics } from './en/analytics';
import { auth } from './en/auth';
import { budget } from './en/budget';
import { capture } from './en/capture';
import { categories } from './en/categories';
import { common } from './en/common';
import { day } from './en/day';
import { entry } from './en/entry';
import { errors } from './en/errors';
import { groups } from './en/groups';
import { home } from './en/home';
import { importExport } from './en/import-export';
import { map } from './en/map';
import { plan } from './en/plan';
import { profile } from './en/profile';
import { recurring } from './en/recurring';
import { search } from './en/search';
import { settings } from './en/settings';
import { sync } from './en/sync';

export const en = {
  analytics,
  auth,
  budget,
  capture,
  categories,
  common,
  day,
  entry,
  errors,
  groups,
  home,
  importExport,
  map,
  plan,
  profile,
  recurring,
  search,
  settings,
  sync,
};
