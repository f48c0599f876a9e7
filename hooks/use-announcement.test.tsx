import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement, useProgressAnnouncement } from './use-announcement';
import { createI18n, I18nContext } from './use-i18n';

const i18n = createI18n('en', 'en-US');
const wrapper = ({ children }) => <I18nContext value={i18n}>{children}</I18nContext>;
const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('announces a message once each time it changes', () => {
  const { rerender } = renderHook(useAnnouncement, { initialProps: undefined });

  for (const message of ['Offline', 'Offline', undefined, 'Wrong code']) rerender(message);

  expect(announce.mock.calls).toEqual([['Offline'], ['Wrong code']]);
});

test('announces progress only at each quarter', () => {
  const { rerender } = renderHook((fraction) => useProgressAnnouncement('Export', fraction), {
    initialProps: 0,
    wrapper,
  });

  for (const fraction of [0.1, 0.3, 0.4, 0.8]) rerender(fraction);

  expect(announce.mock.calls).toEqual([['Export, 0%'], ['Export, 25%'], ['Export, 75%']]);
});
