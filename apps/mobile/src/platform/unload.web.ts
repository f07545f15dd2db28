import type * as Phone from './unload';

export const askBeforeUnload: typeof Phone.askBeforeUnload = () => {
  const ask = (event: Event): void => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
};
