import type { Rank } from '@diario/core/rules/belts';
import type { Random } from '../../bench/harness/random';
import type { SampleServer, SampleUser } from './sample-server';
import type { Timeline } from './timeline';

export const JIU_JITSU = 'Jiu-Jitsu';
export const MUAY_THAI = 'Muay Thai';

/** The students who share a set of weekly classes. */
export type GroupName = 'morning' | 'evening' | 'children' | 'muayThai';

export interface Student {
  id: string;
  /** Undefined for a roster entry. */
  user?: SampleUser;
  groupName: GroupName;
  rank: Rank;
  /** The chance of attending each class of the group. */
  attendancePercent: number;
  /** The number of most recent days without training. */
  absentDayCount: number;
}

export interface SampleContext {
  server: SampleServer;
  timeline: Timeline;
  random: Random;
  academyId: string;
  /** The developer's account. */
  owner: SampleUser;
}

export interface SamplePeople {
  instructor: SampleUser;
  /** Evening students with an account, who are members from the first day. */
  classmates: SampleUser[];
  /** The members so far, the owner included. It grows while the timeline runs. */
  students: Student[];
}
