import type {Generated, GeneratedAlways} from 'kysely';

export interface ProfileTables {
  members: {
    id: string;
    gymId: string;
    homeBranchId: string;
    email: string;
    passwordHash: string | null;
    officeName: string;
    profileName: string | null;
    name: GeneratedAlways<string>;
    phone: string | null;
    birthDate: string | null;
    photoUrl: string | null;
    fitnessGoal: string | null;
    stepGoal: Generated<number>;
    leaderboardOptIn: Generated<boolean>;
  };
  memberPhotos: {memberId: string; content: Buffer; thumbnail: Buffer};
}
