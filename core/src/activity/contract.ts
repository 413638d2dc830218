import {z} from 'zod';
import {defineRoute} from '../contract/route';
import {
  createPageSchema,
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
} from '../contract/schemas';

/** Health Connect allows reads from 30 days before the first grant. */
export const ACTIVITY_DAY_COUNT = 30;
export const LEADERBOARD_SIZE = 50;

export const MAX_DAILY_TOTALS = {
  steps: 200_000,
  calories: 20_000,
  // The day on which clocks go back has 25 hours.
  activeMin: 25 * 60,
};

const createTotalSchema = (maxValue: number): z.ZodInt => {
  const message = `Use a whole number from 0 to ${maxValue.toLocaleString('en')}.`;
  return z.int(message).min(0, message).max(maxValue, message);
};

const activityUploadSchema = z.object({
  steps: createTotalSchema(MAX_DAILY_TOTALS.steps),
  calories: createTotalSchema(MAX_DAILY_TOTALS.calories),
  activeMin: createTotalSchema(MAX_DAILY_TOTALS.activeMin),
  source: createRequiredTextSchema(60),
});

const dailyActivitySchema = activityUploadSchema.extend({
  memberId: idSchema,
  date: dateSchema,
});

const leaderboardEntrySchema = z.object({
  rank: z.int().describe('Members with equal steps share a rank.'),
  name: z.string().describe('First name and initial.'),
  steps: z.int(),
  isMe: z.boolean(),
});

const leaderboardSchema = createPageSchema(leaderboardEntrySchema).extend({
  me: leaderboardEntrySchema
    .nullable()
    .describe('Null unless the member has opted in.'),
  weekStart: dateSchema,
  weekEnd: dateSchema,
});

export type ActivityUpload = z.infer<typeof activityUploadSchema>;
export type DailyActivity = z.infer<typeof dailyActivitySchema>;
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;
export type Leaderboard = z.infer<typeof leaderboardSchema>;

export const activityRoutes = {
  listActivity: defineRoute({
    method: 'GET',
    path: '/activity',
    summary: 'The member’s daily totals, newest first',
    access: 'activeMember',
    query: pageQuerySchema,
    response: createPageSchema(dailyActivitySchema),
  }),
  putActivity: defineRoute({
    method: 'PUT',
    path: '/activity/:date',
    summary: 'Stores the totals of one local date, replacing earlier ones',
    access: 'activeMember',
    params: z.object({date: dateSchema}),
    body: activityUploadSchema,
    response: dailyActivitySchema,
  }),
  getLeaderboard: defineRoute({
    method: 'GET',
    path: '/leaderboard',
    summary: 'The gym’s top 50 by steps this week, and the member’s own rank',
    access: 'activeMember',
    response: leaderboardSchema,
  }),
};
