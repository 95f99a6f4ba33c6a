import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TypeIcon } from '@/components/art/TypeIcon';
import { Row } from '@/components/Row';
import { shouldOfferFrogConversion } from '@/domain/frog';
import type { Task } from '@/domain/task';
import { useTaskAction } from '@/hooks/useTaskAction';
import { radius } from '@/theme/dimensions';
import { createThemedStyles } from '@/theme/useTheme';

import { useStartFrogTimer } from './useStartFrogTimer';

/** The alternative to a delay: two minutes for a Frog, or becoming a Frog for a small task. */
export function FrogOffer({
  task,
  onAccept,
}: {
  task: Task;
  onAccept: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const runTaskAction = useTaskAction();
  const startTimer = useStartFrogTimer(task.id);
  const isFrog = task.type === 'frog';
  if (!isFrog && !shouldOfferFrogConversion(task)) return null;

  function acceptOffer(): void {
    onAccept();
    if (isFrog) startTimer();
    else {
      runTaskAction((actions) => actions.convertToFrog(task.id), {
        getMessage: () => t('now.frog.converted'),
      });
    }
  }

  return (
    <View style={styles.offer}>
      <Row
        leading={<TypeIcon type="frog" size={40} />}
        title={t(isFrog ? 'now.frog.startFirst' : 'task.makeFrog')}
        detail={t(isFrog ? 'now.frog.startFirstDetail' : 'now.frog.convertDetail')}
        onPress={acceptOffer}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  offer: { borderRadius: radius.card, backgroundColor: colors.frogTint },
}));
