import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import ToastManager from 'toastify-react-native';

import { useScreenInsets } from '@/hooks/useScreenInsets';
import type { ToastContent } from '@/services/toast';
import { spacing } from '@/theme/dimensions';

import { ToastCard } from './ToastCard';

export function ToastHost(): ReactElement {
  const topOffset = useScreenInsets().top - spacing.xs;

  function renderToast({ props }: { props: ToastContent }): ReactElement {
    if (Platform.OS !== 'ios') return <ToastCard {...props} />;
    // On iOS, modal screens are presented above the root view.
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
        <View style={{ marginTop: topOffset }}>
          <ToastCard {...props} />
        </View>
      </FullWindowOverlay>
    );
  }

  return (
    <ToastManager
      config={{ default: renderToast }}
      useModal={false}
      showProgressBar={false}
      topOffset={topOffset}
    />
  );
}
