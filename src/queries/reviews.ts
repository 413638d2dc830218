import {classRoutes} from '@chalkspot/core/classes/contract';
import {reviewRoutes} from '@chalkspot/core/reviews/contract';
import {type RouteMutationResult, useRouteMutation} from './routeHooks';

export const useCreateReview = (): RouteMutationResult<
  typeof reviewRoutes.createReview
> =>
  useRouteMutation(reviewRoutes.createReview, {
    invalidates: [classRoutes.listBookings, classRoutes.getBooking],
  });
