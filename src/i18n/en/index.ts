import {activity} from './activity';
import {auth} from './auth';
import {billing} from './billing';
import {classes} from './classes';
import {common} from './common';
import {documents} from './documents';
import {home} from './home';
import {membership} from './membership';
import {more} from './more';
import {notifications} from './notifications';
import {profile} from './profile';
import {reviews} from './reviews';
import {workouts} from './workouts';

export const en = {
  activity,
  auth,
  billing,
  classes,
  common,
  documents,
  home,
  membership,
  more,
  notifications,
  profile,
  reviews,
  workouts,
} as const;
