import type { ReactNode } from 'react';

import type { DecisionAction, ReportTargetType } from '@/server/db/schema';
import { Icon } from '@/server/pages/icon';
import type { PageLocale } from '@/server/pages/page';

import { Time } from './layout';
import { getReportsPath, getReviewPath } from './paths';
import { listChangedFields } from './profile-changes';
import type { DecisionRecord, PendingProfile, ReportedTarget } from './queue-repository';

interface ItemProps {
  targetType: ReportTargetType;
  title: string;
  details: string[];
  date: Date;
  href?: string;
  /** The item's pills. */
  children: ReactNode;
}

function Item({ targetType, title, details, date, href, children }: ItemProps) {
  return (
    <li>
      <span className="item-icon">
        <Icon name={targetType === 'room' ? 'video' : 'person'} />
      </span>
      <div>
        <h2>
          <bdi>{href ? <a href={href}>{title}</a> : title}</bdi>
        </h2>
        {details.map((detail, index) => (
          <p key={index} className="secondary">
            <bdi>{detail}</bdi>
          </p>
        ))}
      </div>
      <div className="pills">{children}</div>
      <Time date={date} />
    </li>
  );
}

export function PendingProfileItem({ locale: { t }, profile }: { locale: PageLocale; profile: PendingProfile }) {
  const { id, submittedContent, approvedContent, ownerEmail, submittedAt, takenDown } = profile;
  return (
    <Item
      targetType="profile"
      title={submittedContent.name}
      details={[ownerEmail]}
      date={submittedAt}
      href={getReviewPath(id)}
    >
      {takenDown && <span className="pill danger">{t('moderation.decision.takeDown')}</span>}
      {!approvedContent && <span className="pill success">{t('moderation.added')}</span>}
      {listChangedFields(submittedContent, approvedContent).map((field) => (
        <span key={field} className="pill">
          {t(`moderation.field.${field}`)}
        </span>
      ))}
    </Item>
  );
}

export function ReportedTargetItem({ locale: { t }, target }: { locale: PageLocale; target: ReportedTarget }) {
  const { targetType, name, firstReportedAt, reportCount, isHidden } = target;
  const details = [t(`moderation.target.${targetType}`)];
  return (
    <Item targetType={targetType} title={name} details={details} date={firstReportedAt} href={getReportsPath(target)}>
      {isHidden && <span className="pill danger">{t('moderation.hidden')}</span>}
      <span className="pill">{t('moderation.reportCount', { count: reportCount })}</span>
    </Item>
  );
}

const ACTION_TONES: Record<DecisionAction, string> = {
  approve: 'success',
  dismiss: 'success',
  reject: 'danger',
  takeDown: 'danger',
};

export function DecisionItem({ locale: { t }, decision }: { locale: PageLocale; decision: DecisionRecord }) {
  const { targetType, targetName, moderatorEmail, reason, action, createdAt } = decision;
  return (
    <Item
      targetType={targetType}
      title={targetName}
      details={reason ? [reason, moderatorEmail] : [moderatorEmail]}
      date={createdAt}
    >
      <span className={`pill ${ACTION_TONES[action]}`}>{t(`moderation.decision.${action}`)}</span>
    </Item>
  );
}
