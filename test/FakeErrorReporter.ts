import type { ErrorReporter } from '@/services/errors/errorReporter';

export class FakeErrorReporter implements ErrorReporter {
  readonly errors: unknown[] = [];

  reportError = (error: unknown): void => {
    this.errors.push(error);
  };
}
