// The package ships TypeScript source without declarations, and that source fails a strict type
// check. tsconfig.json points the compiler here instead; the bundler ignores declaration files.
import type { ReactElement } from 'react';

interface ToastManagerProps<Props> {
  config: Record<string, (toast: { props: Props }) => ReactElement>;
  useModal: boolean;
  showProgressBar: boolean;
  topOffset: number;
}

export const Toast: {
  show(options: { props: unknown; visibilityTime: number }): void;
  hide(): void;
};

export default function ToastManager<Props>(props: ToastManagerProps<Props>): ReactElement;
