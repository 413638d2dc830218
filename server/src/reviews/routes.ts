import {
  reviewOfficeRoutes,
  reviewRoutes,
} from '@chalkspot/core/reviews/contract';
import type {ServerContext} from '../context';
import type {Router} from '../http/router';
import {createReview, listReviews} from './reviews';

export const registerReviewRoutes = (
  router: Router,
  {database: {db}}: ServerContext,
): void => {
  router.addRoute(reviewRoutes.createReview, ({caller, body}) =>
    createReview(db, caller, body),
  );
  router.addRoute(reviewOfficeRoutes.listReviews, ({caller, query}) =>
    listReviews(db, caller.gymId, query.cursor),
  );
};
