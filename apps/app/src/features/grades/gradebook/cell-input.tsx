import { type ReactNode, useRef, useState } from 'react';
import { TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useControlStyles } from '../../../ui/field.tsx';
import { defineStyles } from '../../../ui/theme.ts';

export interface Direction {
  rowStep: number;
  columnStep: number;
}

const DOWN: Direction = { rowStep: 1, columnStep: 0 };

const DIRECTIONS_BY_KEY: Record<string, Direction> = {
  ArrowDown: DOWN,
  ArrowUp: { rowStep: -1, columnStep: 0 },
  ArrowLeft: { rowStep: 0, columnStep: -1 },
  ArrowRight: { rowStep: 0, columnStep: 1 },
};

interface CellInputProps {
  label: string;
  storedText: string;
  /** Returns false if the text is refused, which keeps it in the cell. */
  onCommit: (text: string) => boolean;
  onMove: (direction: Direction) => void;
}

/** The selected cell. As in a spreadsheet, typing replaces its content and leaving it commits. */
export function CellInput({ label, storedText, onCommit, onMove }: CellInputProps): ReactNode {
  const styles = useStyles();
  const { inputText } = useControlStyles();
  const [text, setText] = useState('');
  // A move is followed by a blur before the next render, and the text must be committed once.
  const uncommittedText = useRef('');

  function changeText(newText: string): void {
    uncommittedText.current = newText;
    setText(newText);
  }

  function commitText(): boolean {
    const isAccepted = uncommittedText.current.trim() === '' || onCommit(uncommittedText.current);
    if (isAccepted) {
      changeText('');
    }
    return isAccepted;
  }

  function commitAndMove(direction: Direction): void {
    if (commitText()) {
      onMove(direction);
    }
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key } = event.nativeEvent;
    const direction = DIRECTIONS_BY_KEY[key];
    if (direction) {
      event.preventDefault();
      commitAndMove(direction);
    } else if (key === 'Escape') {
      changeText('');
    } else if ((key === 'Delete' || key === 'Backspace') && text === '') {
      onCommit('');
    }
  }

  return (
    <TextInput
      autoFocus
      aria-label={label}
      autoComplete="off"
      autoCorrect={false}
      // react-native-web does not read submitBehavior, which replaces this property on phones.
      blurOnSubmit={false}
      placeholder={storedText}
      placeholderTextColor={inputText.color}
      value={text}
      onChangeText={changeText}
      onKeyPress={handleKeyPress}
      onSubmitEditing={() => commitAndMove(DOWN)}
      onBlur={commitText}
      style={[inputText, styles.input]}
    />
  );
}

const useStyles = defineStyles(({ tones }) => ({
  input: {
    flex: 1,
    width: '100%',
    padding: 0,
    textAlign: 'center',
    fontWeight: '600',
    borderWidth: 2,
    borderColor: tones.primary.foreground,
    outlineColor: tones.primary.foreground,
    backgroundColor: tones.primary.background,
  },
}));
