import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useTaskContext } from '@/hooks/useTaskContext';

import { ContextForm } from './ContextForm';

export function EditContextScreen(): ReactElement {
  const { contextId } = useLocalSearchParams<{ contextId: string }>();
  // Keeping the initial version leaves the form mounted while the screen closes after Delete.
  const [original] = useState(useTaskContext(contextId));
  return original ? <ContextForm original={original} /> : <Redirect href="/contexts" />;
}
