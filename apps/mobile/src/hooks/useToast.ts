import { createRequiredContext } from '../lib/createRequiredContext';

export type ShowToast = (message: string) => void;

export const [ToastContext, useToast] = createRequiredContext<ShowToast>('ToastContext');
