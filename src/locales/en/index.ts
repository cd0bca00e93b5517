import auth from './auth.json';
import common from './common.json';
import eligibility from './eligibility.json';
import errors from './errors.json';
import feed from './feed.json';
import images from './images.json';
import locations from './locations.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import offline from './offline.json';
import onboarding from './onboarding.json';
import opportunity from './opportunity.json';
import organizations from './organizations.json';
import pin from './pin.json';
import profile from './profile.json';
import reports from './reports.json';
import saved from './saved.json';
import search from './search.json';
import settings from './settings.json';
import submit from './submit.json';

export const en = {
  auth,
  common,
  eligibility,
  errors,
  feed,
  images,
  locations,
  moderation,
  notifications,
  offline,
  onboarding,
  opportunity,
  organizations,
  pin,
  profile,
  reports,
  saved,
  search,
  settings,
  submit,
};
