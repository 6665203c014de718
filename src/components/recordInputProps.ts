import type { TextInputProps } from 'react-native';

/** The return key leads to the next field, and the keyboard stays open. */
export const NEXT_INPUT_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies TextInputProps;

/** Official titles are several lines long. */
export const TITLE_INPUT_PROPS = {
  ...NEXT_INPUT_PROPS,
  multiline: true,
  scrollEnabled: false,
} satisfies TextInputProps;

export const DOCUMENT_NUMBER_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  enterKeyHint: 'done',
} satisfies TextInputProps;
