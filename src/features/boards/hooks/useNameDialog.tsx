import { useState } from 'react';
import { NameDialog, type NameRequest } from '../components/NameDialog';

export function useNameDialog() {
  const [request, askName] = useState<NameRequest | null>(null);
  return { askName, dialog: request && <NameDialog {...request} onClose={() => askName(null)} /> };
}
