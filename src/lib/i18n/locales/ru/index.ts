import { attachments } from './attachments';
import { auth } from './auth';
import { catalog } from './catalog';
import { common } from './common';
import { credits } from './credits';
import { cycle } from './cycle';
import { education } from './education';
import { errors } from './errors';
import { onboarding } from './onboarding';
import { person } from './person';
import { plan } from './plan';
import { points } from './points';
import { portfolio } from './portfolio';
import { profile } from './profile';
import { readiness } from './readiness';
import { reminders } from './reminders';
import { settings } from './settings';
import { staff } from './staff';
import { staffImport } from './staffImport';
import { support } from './support';
import { sync } from './sync';

export const ru = {
  attachments,
  auth,
  catalog,
  common,
  credits,
  cycle,
  education,
  errors,
  onboarding,
  person,
  plan,
  points,
  portfolio,
  profile,
  readiness,
  reminders,
  settings,
  staff,
  staffImport,
  support,
  sync,
};
