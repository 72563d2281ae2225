import type { TextInputProps } from 'react-native';

export const nameInputProps = {
  autoCapitalize: 'words',
  autoCorrect: false,
  maxLength: 150,
} satisfies TextInputProps;

export const emailInputProps = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: 254,
} satisfies TextInputProps;

export const phoneInputProps = { inputMode: 'tel', maxLength: 30 } satisfies TextInputProps;
