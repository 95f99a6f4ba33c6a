import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import type { BiteInput } from '@/domain/taskInput';
import type { TaskErrorCode } from '@/domain/validation';
import { useDependencies } from '@/state/AppContext';
import { MIN_TOUCH_SIZE } from '@/theme/dimensions';

import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { AddItemRow } from './AddItemRow';
import { BiteRow } from './BiteRow';
import { FieldError } from './FieldError';

interface BiteListFieldProps {
  bites: BiteInput[];
  error?: TaskErrorCode;
  onChange: (bites: BiteInput[]) => void;
}

export function BiteListField({ bites, error, onChange }: BiteListFieldProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = useDependencies();
  const [focusedBiteId, setFocusedBiteId] = useState<string>();

  /** The last of the new bites gets the focus. */
  function createBites(titles: string[]): BiteInput[] {
    const newBites = titles.map((title) => ({ id: createId(), title, done: false }));
    setFocusedBiteId(newBites[newBites.length - 1]?.id);
    return newBites;
  }

  function replaceBite(biteId: string, replacements: BiteInput[]): void {
    onChange(bites.flatMap((bite) => (bite.id === biteId ? replacements : bite)));
  }

  function moveBite(bite: BiteInput, newIndex: number): void {
    const reorderedBites = bites.filter(({ id }) => id !== bite.id);
    reorderedBites.splice(Math.max(0, newIndex), 0, bite);
    onChange(reorderedBites);
  }

  return (
    <Section title={t('editor.bites')}>
      <RowGroup hasError={error !== undefined}>
        <View>
          <Sortable.Grid
            data={bites}
            customHandle
            overDrag="none"
            dragActivationDelay={0}
            // The default of 5 pt cancels a drag that starts quickly.
            dragActivationFailOffset={MIN_TOUCH_SIZE}
            activeItemScale={1}
            onDragEnd={({ data }) => onChange(data)}
            renderItem={({ item: bite, index }) => (
              <BiteRow
                bite={bite}
                position={index + 1}
                autoFocus={bite.id === focusedBiteId}
                onChangeTitle={(title, followingTitles) =>
                  replaceBite(bite.id, [{ ...bite, title }, ...createBites(followingTitles)])
                }
                onMove={(offset) => moveBite(bite, index + offset)}
                onRemove={() => replaceBite(bite.id, [])}
              />
            )}
          />
          <AddItemRow
            label={t('editor.addBite')}
            onPress={() => onChange([...bites, ...createBites([''])])}
          />
        </View>
      </RowGroup>
      <FieldError code={error} />
    </Section>
  );
}
