import {z} from 'zod';
import {defineRoute} from '../contract/route';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../contract/schemas';

export const MAX_RATING = 5;
export const MAX_REVIEW_LENGTH = 1000;

const RATING_MESSAGE = `Choose 1 to ${MAX_RATING} stars.`;

export const reviewFormSchema = z.object({
  rating: z
    .int(RATING_MESSAGE)
    .min(1, RATING_MESSAGE)
    .max(MAX_RATING, RATING_MESSAGE),
  text: createTextSchema(MAX_REVIEW_LENGTH),
});

const newReviewSchema = reviewFormSchema.extend({
  sessionId: idSchema.nullish().describe('Omit this to review the gym.'),
  text: reviewFormSchema.shape.text.nullish(),
});

const reviewSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  sessionId: idSchema.nullable(),
  rating: z.int(),
  text: z.string().nullable(),
  createdAt: instantSchema,
});

export type ReviewForm = z.infer<typeof reviewFormSchema>;
export type NewReview = z.infer<typeof newReviewSchema>;
export type Review = z.infer<typeof reviewSchema>;

export const reviewRoutes = {
  createReview: defineRoute({
    method: 'POST',
    path: '/reviews',
    summary: 'Reviews an attended class, once, or the gym, once a day',
    access: 'activeMember',
    body: newReviewSchema,
    response: reviewSchema,
  }),
};

export const reviewOfficeRoutes = {
  listReviews: defineRoute({
    method: 'GET',
    path: '/office/reviews',
    summary: 'Reviews of the gym and its classes, newest first',
    access: 'office',
    query: pageQuerySchema,
    response: createPageSchema(reviewSchema),
  }),
};
