import { Component, memo, type ComponentType, type ReactElement } from 'react';

type Handler = (...args: unknown[]) => unknown;

/**
 * `memo` for a component that is given inline handlers: a new `onPress` alone renders nothing, and a tap still calls
 * the latest one. Lists and forms build their handlers afresh on every edit.
 */
export function steady<Props extends object>(Inner: ComponentType<Props>): ComponentType<Props> {
  const Memoised = memo(Inner) as unknown as ComponentType<Record<string, unknown>>;
  return class Steady extends Component<Props> {
    private readonly handlers: Record<string, Handler> = {};

    override render(): ReactElement {
      const passed: Record<string, unknown> = { ...this.props };
      for (const name in passed) {
        if (typeof passed[name] !== 'function' || !name.startsWith('on')) continue;
        passed[name] = this.handlers[name] ??= (...args) => (this.props as Record<string, Handler>)[name]?.(...args);
      }
      return <Memoised {...passed} />;
    }
  };
}
