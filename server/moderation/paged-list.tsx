import type { ReactNode } from 'react';

import { Icon } from '@/server/pages/icon';
import type { PageLocale } from '@/server/pages/page';

import type { Section } from './layout';

interface Paging {
  locale: PageLocale;
  pageNumber: number;
  pageCount: number;
}

function Pagination({ locale: { t }, pageNumber, pageCount }: Paging) {
  const label = t('moderation.page', { number: pageNumber, total: pageCount });
  return (
    <nav className="row" aria-label={label}>
      <p className="secondary">{label}</p>
      <div className="row">
        {pageNumber > 1 && (
          <a className="button" href={`?page=${pageNumber - 1}`}>
            {t('profilePage.previous')}
          </a>
        )}
        {pageNumber < pageCount && (
          <a className="button" href={`?page=${pageNumber + 1}`}>
            {t('profilePage.next')}
          </a>
        )}
      </div>
    </nav>
  );
}

type PagedListProps = Paging & { section: Section; itemCount: number; children: ReactNode };

export function PagedList({ section, itemCount, children, ...paging }: PagedListProps) {
  const { t, language } = paging.locale;
  return (
    <>
      <div className="list-heading">
        <h1>{t(`moderation.section.${section}`)}</h1>
        <span className="pill">{itemCount.toLocaleString(language)}</span>
      </div>
      {itemCount > 0 ? (
        <ol className="card items">{children}</ol>
      ) : (
        <p className="card list-empty">
          <Icon name="check" />
          {t('moderation.empty')}
        </p>
      )}
      {paging.pageCount > 1 && <Pagination {...paging} />}
    </>
  );
}
