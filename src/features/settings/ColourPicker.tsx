import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { CONTEXT_COLOURS } from '@/domain/context';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/dimensions';

const COLOUR_NAMES = Object.keys(CONTEXT_COLOURS) as (keyof typeof CONTEXT_COLOURS)[];

export function ColourPicker({
  value,
  onChange,
}: {
  value: string;
  onChange: (colour: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.picker}>
      {COLOUR_NAMES.map((name) => {
        const colour = CONTEXT_COLOURS[name];
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`contexts.colours.${name}`)}
            isSelected={colour === value}
            onPress={() => onChange(colour)}
            style={[styles.swatch, { backgroundColor: colour }]}
          >
            {colour === value && <Icon name="checkmark-circle" size={28} color="surface" />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.lg },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
  },
});
