import type { ComponentProps, ReactNode } from 'react';

import { Brand, Icon, type IconName } from './icon';
import { Page } from './page';

type MessagePageProps = Omit<ComponentProps<typeof Page>, 'children'> & {
  icon: IconName;
  hint: string;
  children?: ReactNode;
};

/** A page that is one centred card: a notice, or a short form under a notice. */
export function MessagePage({ icon, hint, children, styleSheets = [], ...pageProps }: MessagePageProps) {
  return (
    <Page {...pageProps} styleSheets={['message', ...styleSheets]}>
      <main className="message">
        <div className="message-banner featured">
          <Brand />
          <span className="message-icon">
            <Icon name={icon} />
          </span>
        </div>
        <div className="message-body">
          <h1>{pageProps.title}</h1>
          <p className="muted">{hint}</p>
          {children}
        </div>
      </main>
    </Page>
  );
}
