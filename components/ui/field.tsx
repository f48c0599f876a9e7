import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Text } from './text';

interface FieldProps {
  /** For sighted users only: the input in `children` carries its own accessible label. */
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Lays out an input with its label above, and its error or else its hint below. */
export function Field({ label, hint, error, children }: FieldProps) {
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      {!!label && (
        <Text aria-hidden variant="secondary" weight="semibold" color="textMuted" className="self-start">
          {label}
        </Text>
      )}
      {children}
      {!!note && (
        <Text
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'danger' : 'textMuted'}
          className="self-start"
        >
          {note}
        </Text>
      )}
    </View>
  );
}
