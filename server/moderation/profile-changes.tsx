import { isDeepStrictEqual } from 'node:util';

import { diffWordsWithSpace } from 'diff';

import type { ServerTranslate } from '@/locales/server';
import type { Profile, ProfileContent } from '@/shared/api/profile';

const FIELDS = ['photoIds', 'name', 'bio', 'skills'] as const;

export function listChangedFields(content: ProfileContent, previousContent: ProfileContent | null) {
  return previousContent ? FIELDS.filter((field) => !isDeepStrictEqual(content[field], previousContent[field])) : [];
}

function TextChanges({ text, previousText }: { text: string; previousText: string }) {
  return (
    <p className="text-changes" dir="auto">
      {diffWordsWithSpace(previousText, text).map(({ value, added, removed }, index) => {
        const Tag = added ? 'ins' : removed ? 'del' : 'span';
        return <Tag key={index}>{value}</Tag>;
      })}
    </p>
  );
}

interface ProfileChangesProps {
  t: ServerTranslate;
  content: ProfileContent;
  /** Null shows `content` without marks. */
  previousContent: ProfileContent | null;
  photos: Profile['photos'];
}

function PhotoChanges({ t, content: { photoIds }, previousContent, photos }: ProfileChangesProps) {
  const previousIds = previousContent?.photoIds ?? photoIds;
  const allIds = [...new Set([...photoIds, ...previousIds])];
  return (
    <ol className="photo-changes">
      {allIds.map((photoId, index) => {
        const url = photos.find((photo) => photo.id === photoId)?.url;
        return (
          <li key={photoId}>
            <a href={url}>
              <img src={url} alt={t('profilePage.photo', { number: index + 1, total: allIds.length })} />
            </a>
            {!previousIds.includes(photoId) && <span className="pill success">{t('moderation.added')}</span>}
            {!photoIds.includes(photoId) && <span className="pill danger">{t('moderation.removed')}</span>}
          </li>
        );
      })}
    </ol>
  );
}

/** Shows every field of `content` that is or was filled, marking what differs from `previousContent`. */
export function ProfileChanges(props: ProfileChangesProps) {
  const { t, content, previousContent } = props;
  const baseline = previousContent ?? content;
  const changedFields = listChangedFields(content, previousContent);
  const views = {
    photoIds: <PhotoChanges {...props} />,
    name: <TextChanges text={content.name} previousText={baseline.name} />,
    bio: <TextChanges text={content.bio} previousText={baseline.bio} />,
    skills: <TextChanges text={content.skills.join(' · ')} previousText={baseline.skills.join(' · ')} />,
  };
  return FIELDS.filter((field) => content[field].length + baseline[field].length > 0).map((field) => (
    <section key={field} className="card stack">
      <div className="row">
        <h2>{t(`moderation.field.${field}`)}</h2>
        {changedFields.includes(field) && <span className="pill">{t('moderation.changed')}</span>}
      </div>
      {views[field]}
    </section>
  ));
}
