// The package ships TypeScript source without declarations, and that source fails a strict type
// check. This declares the part that the app uses.
declare module 'toastify-react-native' {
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
}
