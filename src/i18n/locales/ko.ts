import { analytics } from './ko/analytics';
import { auth } from './ko/auth';
import { budget } from './ko/budget';
import { capture } from './ko/capture';
import { categories } from './ko/categories';
import { common } from './ko/common';
import { day } from './ko/day';
import { entry } from './ko/entry';
import { errors } from './ko/errors';
import { groups } from './ko/groups';
import { home } from './ko/home';
import { importExport } from './ko/import-export';
import { map } from './ko/map';
import { plan } from './ko/plan';
import { profile } from './ko/profile';
import { recurring } from './ko/recurring';
import { search } from './ko/search';
import { settings } from './ko/settings';
import { sync } from './ko/sync';

export const ko = {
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
