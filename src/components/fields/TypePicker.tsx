import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { TASK_TYPES, type TaskType } from '@/domain/task';
import type { TaskErrorCode } from '@/domain/validation';
import { radius, spacing } from '@/theme/dimensions';
import { getOutlinedSurface } from '@/theme/surfaces';
import { createThemedStyles, useColors } from '@/theme/useTheme';

import { AppText } from '../AppText';
import { TypeIcon } from '../art/TypeIcon';
import { Touchable } from '../Touchable';
import { FieldError } from './FieldError';

/** Four options fit in one row at 320 pt. With larger text they wrap. */
const MIN_OPTION_WIDTH = 65;

interface TypePickerProps {
  value: TaskType;
  error?: TaskErrorCode;
  onChange: (type: TaskType) => void;
}

export function TypePicker({ value, error, onChange }: TypePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label={t('editor.type')} style={styles.options}>
        {TASK_TYPES.map((type) => (
          <Touchable
            key={type}
            role="radio"
            aria-label={t(`common.types.${type}`)}
            isSelected={type === value}
            onPress={() => onChange(type)}
            style={[
              styles.option,
              { flexBasis: MIN_OPTION_WIDTH * fontScale },
              type === value && {
                backgroundColor: colors[`${type}Tint`],
                borderColor: colors[type],
              },
            ]}
          >
            <TypeIcon type={type} size={42} />
            <AppText variant="label" color={type === value ? type : 'textPrimary'}>
              {t(`common.types.${type}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <AppText variant="detail" color="textSecondary">
        {t(`common.typeHints.${value}`)}
      </AppText>
      <FieldError code={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 10 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    ...getOutlinedSurface(colors, radius.field),
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,

    paddingVertical: spacing.sm,
  },
}));
