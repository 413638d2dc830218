import {auth} from './auth';
import {billing} from './billing';
import {classes} from './classes';
import {common} from './common';
import {home} from './home';
import {membership} from './membership';
import {more} from './more';
import {reviews} from './reviews';
import {workouts} from './workouts';

export const en = {
  auth,
  billing,
  classes,
  common,
  home,
  membership,
  more,
  reviews,
  workouts,
} as const;
