import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import Sortable from 'react-native-sortables';

import type { BiteInput } from '@/domain/taskInput';
import { splitLines } from '@/domain/text';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, radius, spacing } from '@/theme/dimensions';
import { createThemedStyles } from '@/theme/useTheme';

import { AppText } from '../AppText';
import { AppTextInput } from '../AppTextInput';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

const FOCUS_DELAY_MS = 100;

interface BiteRowProps {
  bite: BiteInput;
  /** 1-based. */
  position: number;
  autoFocus: boolean;
  /** `followingTitles` become new bites after this one. */
  onChangeTitle: (title: string, followingTitles: string[]) => void;
  onMove: (offset: number) => void;
  onRemove: () => void;
}

export function BiteRow({
  bite,
  position,
  autoFocus,
  onChangeTitle,
  onMove,
  onRemove,
}: BiteRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // The sortable list passes new props one render late, which would move the caret.
  const [title, setTitle] = useState(bite.title);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!autoFocus) return undefined;
    // A new row starts at the top of the list. Focusing it there would scroll the form away.
    const timeoutId = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [autoFocus]);

  function changeTitle(newTitle: string, followingTitles: string[]): void {
    setTitle(newTitle);
    onChangeTitle(newTitle, followingTitles);
  }

  function handleChangeText(text: string): void {
    if (!text.includes('\n')) return changeTitle(text, []);
    const [firstLine = '', ...otherLines] = splitLines(text);
    changeTitle(firstLine, otherLines.length > 0 ? otherLines : ['']);
  }

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.badge}>
        {bite.done ? (
          <Icon name="checkmark" size={17} color="elephant" />
        ) : (
          <AppText variant="label" color="elephant">
            {position}
          </AppText>
        )}
      </View>
      <AppTextInput
        label={t(bite.done ? 'editor.finishedBite' : 'editor.bite', { position })}
        placeholder={t('editor.bitePlaceholder')}
        variant="rowTitle"
        value={title}
        onChangeText={handleChangeText}
        ref={inputRef}
        // A single-line input would drop the line breaks of pasted text.
        multiline

        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => changeTitle(title, [''])}
        style={styles.input}
      />
      <IconButton
        icon="close"
        variant="plain"
        label={t('editor.removeBite', { position })}
        onPress={onRemove}
      />
      <Sortable.Handle>
        <View
          accessible
          role="img"
          aria-label={t('editor.reorderBite', { position })}
          accessibilityActions={[
            { name: 'moveUp', label: t('editor.moveUp') },
            { name: 'moveDown', label: t('editor.moveDown') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
          style={styles.handle}
        >
          <Icon name="reorder-two" size={22} color="textSecondary" />
        </View>
      </Sortable.Handle>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
    borderBottomWidth: OUTLINE_WIDTH,
    borderBottomColor: colors.outline,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 26,
    minHeight: 26,
    borderRadius: radius.pill,
    backgroundColor: colors.elephantTint,
  },
  input: { flex: 1, marginLeft: spacing.md },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
}));
