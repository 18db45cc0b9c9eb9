import { AppError } from '../domain/errors';
import { useServices } from './useScope';
import { useToast } from './useToast';

export function useOpenUrl() {
  const { openUrl } = useServices();
  const { showError } = useToast();
  return (url) =>
    openUrl(url).catch(({ message }) => showError(new AppError('link_failed', message)));
}
