import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import TextQuote from 'lucide-react-native/icons/text-quote';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { Field } from '@/components/ui/Field';
import type { IconComponent } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Row';
import { MAX_LENGTHS } from '@/domain/fieldLimits';

import { CharacterCounter } from './CharacterCounter';
import { continueList } from './continueList';
import {
  type EditorState,
  MARKDOWN_FORMATS,
  type MarkdownFormat,
  type TextSelection,
} from './markdownFormats';

const TOOLBAR_ITEMS: { format: MarkdownFormat; icon: IconComponent }[] = [
  { format: 'heading', icon: Heading },
  { format: 'bold', icon: Bold },
  { format: 'bulletList', icon: List },
  { format: 'numberedList', icon: ListOrdered },
  { format: 'quote', icon: TextQuote },
  { format: 'link', icon: Link },
];

interface MarkdownFieldProps {
  value: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

export function MarkdownField({ value, error, onChange }: MarkdownFieldProps): ReactElement {
  const { t } = useTranslation('support');
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextSelection>({ start: value.length, end: value.length });

  // A key press is reported before the change of text. The change of selection can be on either side.
  const keyPressSelectionRef = useRef<TextSelection>({ start: 0, end: 0 });

  // The input's selection is set only after a format, since setting it while typing moves the cursor.
  const [formattedSelection, setFormattedSelection] = useState<TextSelection>();

  function applyState({ text, selection }: EditorState): void {
    selectionRef.current = selection;
    setFormattedSelection(selection);
    onChange(text);
  }

  function applyFormat(format: MarkdownFormat): void {
    inputRef.current?.focus();
    applyState(MARKDOWN_FORMATS[format]({ text: value, selection: selectionRef.current }));
  }

  function handleChangeText(text: string): void {
    const listState = continueList({ text: value, selection: keyPressSelectionRef.current }, text);

    if (listState) {
      applyState(listState);
    } else {
      onChange(text);
    }
  }

  return (
    <Field label={t('editor.bodyLabel')} error={error}>
      <Row gap="xs" role="toolbar">
        {TOOLBAR_ITEMS.map(({ format, icon }) => (
          <IconButton
            key={format}
            variant="neutral"
            icon={icon}
            label={t(`editor.formats.${format}`)}
            onPress={() => applyFormat(format)}
          />
        ))}
      </Row>
      <Input
        ref={inputRef}
        multiline
        aria-label={t('editor.bodyLabel')}
        placeholder={t('editor.bodyPlaceholder')}
        isInvalid={Boolean(error)}
        value={value}
        selection={formattedSelection}
        onKeyPress={() => {
          keyPressSelectionRef.current = selectionRef.current;
        }}
        onChangeText={handleChangeText}
        onSelectionChange={(event) => {
          selectionRef.current = event.nativeEvent.selection;
          setFormattedSelection(undefined);
        }}
        style={styles.input}
      />
      <CharacterCounter text={value} maxLength={MAX_LENGTHS.articleBody} />
    </Field>
  );
}

// A long text scrolls inside the field, which keeps the toolbar in reach above the keyboard.
const styles = StyleSheet.create({ input: { height: 250 } });
