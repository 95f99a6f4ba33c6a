import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '@/hooks/useCloseScreen';

import { IconButton } from './IconButton';

export function CloseButton(): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return <IconButton icon="close" label={t('common.close')} onPress={closeScreen} />;
}
