import { router } from 'expo-router';

/** `navigate`, unlike `push`, opens one screen for a double tap. */
export function openTaskEditor(taskId: string): void {
  router.navigate({ pathname: '/task/[taskId]', params: { taskId } });
}

export function openPaywall(): void {
  router.navigate('/paywall');
}
