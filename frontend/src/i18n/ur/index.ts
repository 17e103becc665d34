import type { Messages } from '../en';
import { activity } from './activity';
import { auth } from './auth';
import { committees } from './committees';
import { common } from './common';
import { components } from './components';
import { errors } from './errors';
import { home } from './home';
import { ledger } from './ledger';
import { members } from './members';
import { notifications } from './notifications';
import { payments } from './payments';
import { profile } from './profile';
import { reminders } from './reminders';
import { reviews } from './reviews';
import { rounds } from './rounds';

export const ur: Messages = {
  activity,
  auth,
  committees,
  common,
  components,
  errors,
  home,
  ledger,
  members,
  notifications,
  payments,
  profile,
  reminders,
  reviews,
  rounds,
};
