import { use, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { ErrorViewsContext } from '../FormScrollView';
import { Icon } from '../Icon';

/** The icon of a validation error. The enclosing form scrolls to it after a failed submit. */
export function ErrorAnchor({ size }: { size?: number }): ReactElement {
  const errorViews = use(ErrorViewsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!view || !errorViews) return undefined;
    errorViews.add(view);
    return () => void errorViews.delete(view);
  }, [errorViews]);

  return (
    <View ref={viewRef} collapsable={false}>
      <Icon name="alert-circle" size={size} color="danger" />
    </View>
  );
}
