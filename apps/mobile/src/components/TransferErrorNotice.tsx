import type { PropsWithChildren, ReactNode } from 'react';
import { TransferError } from '../transfer/transferError';
import { Notice } from './Notice';

export function getErrorDetail(error: Error): string {
  return error instanceof TransferError ? error.detail : 'Nothing was changed';
}

export function TransferErrorNotice({
  error,
  children,
}: PropsWithChildren<{ error: Error }>): ReactNode {
  return (
    <Notice isError title={error.message} detail={getErrorDetail(error)}>
      {children}
    </Notice>
  );
}
