import type { ReportTargetType } from '@/server/db/schema';

export const PATHS = {
  profiles: '/moderation',
  reports: '/moderation/reports',
  decisions: '/moderation/decisions',
  signIn: '/moderation/sign-in',
  signOut: '/moderation/sign-out',
} as const;

export interface Target {
  targetType: ReportTargetType;
  targetId: string;
}

export const getReviewPath = (profileId: string) => `${PATHS.profiles}/profiles/${profileId}`;
export const getReportsPath = ({ targetType, targetId }: Target) => `${PATHS.reports}/${targetType}/${targetId}`;
