import {
  workoutOfficeRoutes,
  workoutRoutes,
} from '@chalkspot/core/workouts/contract';
import type {Program} from '@chalkspot/core/workouts/programSchemas';
import {getCatalogueId} from '../../harness/workouts';
import {
  type Demo,
  DEMO_LOGINS,
  type DemoArea,
  type DemoMember,
  getDemoId,
} from '../demo';
import {BEGINNER_DAYS, type PlannedDay, STRENGTH_DAYS} from './plan';
import {buildTrainingLog} from './trainingLog';

const assignProgram = (
  {office}: Demo,
  member: DemoMember,
  title: string,
  days: PlannedDay[],
): Promise<Program> => {
  const id = getDemoId(`program:${member.id}:${title}`);
  return office.callRoute(workoutOfficeRoutes.putProgram, {
    params: {id},
    body: {
      memberId: member.id,
      title,
      assignedBy: 'Dara Quinn',
      days: days.map(day => ({
        id: getDemoId(`${id}:${day.title}`),
        title: day.title,
        exercises: day.lifts.map(({name, sets, reps, currentKg}) => ({
          id: getDemoId(`${id}:${day.title}:${name}`),
          exerciseId: getCatalogueId(name),
          sets,
          reps,
          weightKg: currentKg || null,
        })),
      })),
    },
  });
};

const seedWorkouts = async (demo: Demo): Promise<void> => {
  const member = DEMO_LOGINS.longStanding;
  const {days} = await assignProgram(
    demo,
    member,
    'Strength block',
    STRENGTH_DAYS,
  );
  await demo.runAsMember(member.id, async client => {
    // Each upload raises the revision by one, so an interrupted first run continues where it stopped.
    const {revision} = await client.callRoute(workoutRoutes.listPrograms, {});
    for (const {id, ...body} of buildTrainingLog(days, demo.getToday()).slice(
      revision,
    )) {
      await client.callRoute(workoutRoutes.putWorkout, {params: {id}, body});
    }
  });
};

export const workoutsDemo: DemoArea = {
  seed: seedWorkouts,
  actions: [
    {
      label: 'Assign Leo a program',
      run: async (demo: Demo): Promise<string> => {
        const {title} = await assignProgram(
          demo,
          DEMO_LOGINS.newcomer,
          'First month',
          BEGINNER_DAYS,
        );
        return `Assigned “${title}” to ${DEMO_LOGINS.newcomer.name}.`;
      },
    },
  ],
};
