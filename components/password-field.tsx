import { useState } from 'react';

import { IconButton, TextField, type TextFieldProps } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

export function PasswordField(props: TextFieldProps) {
  const { t } = useI18n();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'common.action.hidePassword' : 'common.action.showPassword')}
          color="textMuted"
          className="-me-2"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
